import { Button, Group } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { DocumentCard } from "../../components/DocumentCard.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { MessageField } from "./MessageField.jsx";

const COLORS_BY_STATE = { accepted: "primary", refused: "danger" };
const SUGGESTIONS_BY_KIND = {
  id_card: ["unreadable", "cropped", "expired"],
  vehicle_doc: ["unreadable", "cropped", "licenceMissing"],
  selfie: ["tooDark", "faceHidden", "otherPerson"],
};

export function DocumentReview({ courier, document, draft }) {
  const { t } = useTranslation();
  const { kind } = document;
  // A verdict leaves every document accepted or refused, so an "uploaded" one is newer.
  const isReplaced = courier.reviewedAt !== null && document.state === "uploaded";
  const badge = isReplaced && <StatusBadge tone="brand">{t("applications.replaced")}</StatusBadge>;

  return (
    <DocumentCard courier={courier} document={document} badge={badge}>
      <Group gap={6} grow>
        {Object.entries(COLORS_BY_STATE).map(([state, color]) => {
          const isSelected = draft.states[kind] === state;
          return (
            <Button
              key={state}
              px={0}
              fz="sm"
              {...(isSelected ? { color } : { variant: "light" })}
              aria-pressed={isSelected}
              onClick={() => draft.setStates({ [kind]: state })}
            >
              {t(`applications.documentActions.${state}`)}
            </Button>
          );
        })}
      </Group>
      {draft.states[kind] === "refused" && (
        <MessageField
          aria-label={t("applications.note")}
          placeholder={t("applications.note")}
          size="sm"
          locale={courier.locale}
          suggestionNames={SUGGESTIONS_BY_KIND[kind]}
          value={draft.notes[kind] ?? ""}
          onChange={(note) => draft.setNotes({ [kind]: note })}
        />
      )}
    </DocumentCard>
  );
}
