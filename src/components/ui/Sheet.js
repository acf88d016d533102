import Overlay from "./Overlay";
import SheetPanel from "./SheetPanel";

/**
 * A bottom sheet whose `children` scroll above the pinned `footer`. Dragging its top dismisses it. With
 * `isContentDraggable`, so does dragging content that fits, which suits content without gestures of its own.
 */
export default function Sheet({ visible, onClose, title, footer, isContentDraggable = false, children }) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <SheetPanel title={title} footer={footer} isContentDraggable={isContentDraggable} onClose={onClose}>
        {children}
      </SheetPanel>
    </Overlay>
  );
}
