import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectEntries, selectIsFirstSyncRunning } from "../../store/calendar/calendarSlice";
import { RADIUS } from "../../theme/tokens";
import { listCountdowns } from "../../utils/calendar/countdown";
import Skeleton from "../skeletons/Skeleton";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import CountdownCard, { CARD_HEIGHT, EmptyCountdownCard } from "./CountdownCard";

const BACKGROUND_IDS = ["dusk", "ocean", "starlight", "city_lights"];

/** The nearest anniversary's countdown, which opens a sheet with all of them. */
export default function Anniversaries({ today, onSelectDate, onAdd }) {
  const { t } = useTranslation("calendar", { keyPrefix: "countdown" });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLoading = useSelector(selectIsFirstSyncRunning);
  const countdowns = listCountdowns(useSelector(selectEntries), today);

  function selectDate(date) {
    setIsSheetVisible(false);
    onSelectDate(date);
  }

  function addAnniversary() {
    setIsSheetVisible(false);
    onAdd();
  }

  if (countdowns.length === 0) {
    return isLoading ? (
      <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} />
    ) : (
      <EmptyCountdownCard onPress={addAnniversary} />
    );
  }

  return (
    <>
      <CountdownCard countdown={countdowns[0]} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        title={t("listTitle")}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button icon={Plus} label={t("add")} variant="secondary" onPress={addAnniversary} />}
      >
        {countdowns.map((countdown, index) => (
          <CountdownCard
            key={countdown.entry.id}
            countdown={countdown}
            showsDetail
            backgroundId={BACKGROUND_IDS[index % BACKGROUND_IDS.length]}
            onPress={() => selectDate(countdown.date)}
          />
        ))}
      </Sheet>
    </>
  );
}
