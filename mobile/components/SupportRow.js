import { formatShortId } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { useContactSupport } from "../context/SupportContext.js";
import { ListRow } from "./ListRow.js";
import { RowGroup } from "./RowGroup.js";

/** Shows the reference of a delivery or withdrawal, and opens a support mail that quotes it. */
export function SupportRow({ subject, recordId }) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const reference = formatShortId(recordId);

  return (
    <RowGroup>
      <ListRow
        icon="email-outline"
        title={t("common.contactSupport")}
        subtitle={t("history.supportReference", { reference })}
        hasChevron
        onPress={() => contactSupport({ subject, reference })}
      />
    </RowGroup>
  );
}
