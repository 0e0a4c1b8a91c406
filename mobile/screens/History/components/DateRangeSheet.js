import { toConakryDate } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../components/BottomSheet.js";
import { Button } from "../../../components/Button.js";
import { DateField } from "../../../components/DateField.js";

/** Starts from `initialRange`, and keeps the dates that the user picked for its next opening. */
export function DateRangeSheet({ isVisible, initialRange, onApply, onClose }) {
  const { t } = useTranslation();
  const [pickedDates, setPickedDates] = useState({});
  const today = toConakryDate(Date.now());
  const range = { to: today, ...initialRange, ...pickedDates };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t("history.range.title")}
      onClose={onClose}
      footer={
        <Button label={t("history.range.apply")} onPress={() => onApply(range.from, range.to)} />
      }
    >
      {["from", "to"].map((bound) => (
        <DateField
          key={bound}
          label={t(`history.range.${bound}`)}
          value={range[bound]}
          maximumDate={today}
          onChange={(date) => setPickedDates({ ...pickedDates, [bound]: date })}
        />
      ))}
    </BottomSheet>
  );
}
