import { useTranslation } from "react-i18next";

import EventList from "../components/event/EventList";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";

export default function EventsScreen({ navigation }) {
  const { t } = useTranslation("events");

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      <EventList onSelect={(event) => navigation.navigate("Event", { eventId: event.id })} />
    </Screen>
  );
}
