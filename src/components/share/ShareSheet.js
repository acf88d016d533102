import AtSign from "lucide-react-native/icons/at-sign";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { useGetPostQuery } from "../../api/posts";
import { useServices } from "../../context/ServicesContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import Button from "../ui/Button";
import FieldError from "../ui/FieldError";
import IconLabel from "../ui/IconLabel";
import Sheet from "../ui/Sheet";
import ShareCard from "./ShareCard";

/** The author may have withdrawn permission since the post was cached, so only a fresh response yields a handle. */
function useSharedHandle(postId) {
  const [openedAt] = useState(Date.now);
  const { data, fulfilledTimeStamp } = useGetPostQuery({ id: postId }, { refetchOnMountOrArgChange: true });
  return fulfilledTimeStamp >= openedAt && data.author?.show_handle_on_share ? data.author.handle : null;
}

export default function ShareSheet({ post, onClose }) {
  const { t } = useTranslation("post");
  const { sharing } = useServices();
  const cardRef = useRef(null);
  const handle = useSharedHandle(post.id);
  const [status, setStatus] = useState("idle");

  async function shareImage() {
    setStatus("sharing");
    try {
      const uri = await captureRef(cardRef, { format: "png" });
      await sharing.shareFile(uri, { mimeType: "image/png", UTI: "public.png", dialogTitle: t("share.title") });
      onClose();
    } catch {
      setStatus("failed");
    }
  }

  const footer = (
    <>
      <IconLabel
        icon={handle ? AtSign : ShieldCheck}
        iconColor="success"
        label={t(handle ? "share.withHandle" : "share.withoutHandle")}
        style={styles.note}
      />
      <FieldError message={status === "failed" ? t("share.failed") : null} style={styles.note} />
      <Button icon={Share} label={t("share.action")} loading={status === "sharing"} onPress={shareImage} />
    </>
  );

  return (
    <Sheet visible isContentDraggable title={t("share.title")} footer={footer} onClose={onClose}>
      <View role="figure" aria-label={t("share.preview")} style={styles.preview}>
        <ShareCard ref={cardRef} post={post} handle={handle} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: "100%", maxWidth: 296, alignSelf: "center", borderRadius: RADIUS.card, overflow: "hidden" },
  note: { alignSelf: "center", maxWidth: "100%", marginBottom: SPACING.xs },
});
