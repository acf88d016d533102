import CircleOff from "lucide-react-native/icons/circle-off";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/events";
import useActiveEvents from "../../hooks/useActiveEvents";
import ActionMenu from "../ui/ActionMenu";
import Row from "../ui/Row";

/** Compose's row for attaching an active event. `onChange` receives the event's id, or null. */
export default function EventPickerRow({ eventId, onChange }) {
  const { t } = useTranslation("events");
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const activeEvents = useActiveEvents();
  const activeEvent = activeEvents.find((event) => event.id === eventId);
  // A draft or an edited story can hold an event that has ended since.
  const { currentData: endedEvent } = useGetEventQuery({ id: eventId }, { skip: !eventId || Boolean(activeEvent) });

  if (!eventId && activeEvents.length === 0) {
    return <Row icon={PartyPopper} iconColor="textMuted" title={t("picker.join")} subtitle={t("picker.noneActive")} />;
  }

  const eventActions = activeEvents.map((event) => ({
    label: event.title,
    icon: PartyPopper,
    selected: event.id === eventId,
    onPress: () => onChange(event.id),
  }));
  const noEventAction = { label: t("picker.none"), icon: CircleOff, selected: !eventId, onPress: () => onChange(null) };

  return (
    <>
      <Row
        icon={PartyPopper}
        title={t("picker.join")}
        subtitle={eventId ? (activeEvent ?? endedEvent)?.title : undefined}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t("picker.join")}
        actions={[...eventActions, noEventAction]}
      />
    </>
  );
}
