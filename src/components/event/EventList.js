import PartyPopper from "lucide-react-native/icons/party-popper";
import { useTranslation } from "react-i18next";

import { useListEventsInfiniteQuery } from "../../api/events";
import EventSkeleton from "../skeletons/EventSkeleton";
import EmptyState from "../ui/EmptyState";
import PaginatedList from "../ui/PaginatedList";
import SectionLabel from "../ui/SectionLabel";
import EventCard from "./EventCard";

const ALL_EVENTS = {};
const SECTION_ORDER = ["active", "upcoming", "past"];

function groupByStatus(events) {
  return SECTION_ORDER.flatMap((status) => {
    const sectionEvents = events.filter((event) => event.status === status);
    return sectionEvents.length > 0 ? [{ id: status, isSectionLabel: true }, ...sectionEvents] : [];
  });
}

/** Every event that the member may see, grouped by status. */
export default function EventList({ header, onSelect }) {
  const { t } = useTranslation("events");
  const query = useListEventsInfiniteQuery(ALL_EVENTS, { refetchOnMountOrArgChange: true });

  return (
    <PaginatedList
      query={query}
      header={header}
      transformItems={groupByStatus}
      getItemType={(row) => (row.isSectionLabel ? "label" : "event")}
      renderItem={({ item }) =>
        item.isSectionLabel ? (
          <SectionLabel>{t(`sections.${item.id}`)}</SectionLabel>
        ) : (
          <EventCard event={item} onPress={() => onSelect(item)} />
        )
      }
      skeleton={<EventSkeleton />}
      empty={<EmptyState icon={PartyPopper} title={t("emptyTitle")} message={t("emptyMessage")} />}
    />
  );
}
