import { useTranslation } from "react-i18next";
import { DOCUMENT_ICONS } from "../constants/icons.js";
import { getDocumentKey } from "../utils/documents.js";
import { Badge } from "./Badge.js";
import { ListRow } from "./ListRow.js";

const STATE_TONES = { uploaded: "warning", accepted: "success", refused: "danger" };

/** A document with the reviewer's verdict and note. */
export function DocumentRow({ document, vehicleType }) {
  const { t } = useTranslation();
  const { kind, state, note } = document;

  return (
    <ListRow
      icon={DOCUMENT_ICONS[kind]}
      tone={state === "refused" ? "danger" : "neutral"}
      title={t(`${getDocumentKey(kind, vehicleType)}.title`)}
      subtitle={note}
      trailing={<Badge label={t(`documents.states.${state}`)} tone={STATE_TONES[state]} />}
    />
  );
}
