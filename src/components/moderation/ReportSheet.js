import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCreateReportMutation } from "../../api/moderation";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import RadioIndicator from "../ui/RadioIndicator";
import RequestError from "../ui/RequestError";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";

const REASONS = ["spam", "harassment", "sexual", "personal_info", "other"];

/** @param {{ target: { type: import("../../api/generated/types").TargetType, id: string } | null }} props */
export default function ReportSheet({ target, onClose }) {
  return target ? <ReportForm key={target.id} target={target} onClose={onClose} /> : null;
}

function ReportForm({ target, onClose }) {
  const { t } = useTranslation("moderation");
  const [selectedReason, setSelectedReason] = useState(null);
  const [createReport, { isLoading, isSuccess, error }] = useCreateReportMutation();

  function sendReport() {
    createReport({ reportCreation: { target_type: target.type, target_id: target.id, reason: selectedReason } });
  }

  if (isSuccess) {
    return (
      <Sheet visible onClose={onClose} footer={<Button label={t("common:done")} onPress={onClose} />}>
        <EmptyState compact icon={ShieldCheck} title={t("report.sentTitle")} message={t("report.sentMessage")} />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t(`report.title.${target.type}`)}
      footer={
        <>
          <RequestError error={error} onRetry={sendReport} />
          <Button label={t("report.send")} disabled={!selectedReason} loading={isLoading} onPress={sendReport} />
        </>
      }
    >
      <AppText variant="footnote" color="textMuted">
        {t("report.privacy")}
      </AppText>
      <View role="radiogroup">
        {REASONS.map((reason) => (
          <Row
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={t(`reasons.${reason}`)}
            subtitle={t(`report.hints.${reason}`)}
            trailing={<RadioIndicator selected={reason === selectedReason} />}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}
