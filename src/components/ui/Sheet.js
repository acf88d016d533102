import Overlay from "./Overlay";
import SheetPanel from "./SheetPanel";

/** A bottom sheet whose `children` scroll above the pinned `footer`. */
export default function Sheet({ visible, onClose, title, footer, children }) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <SheetPanel title={title} footer={footer} onClose={onClose}>
        {children}
      </SheetPanel>
    </Overlay>
  );
}
