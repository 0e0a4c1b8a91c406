import { MOMO_FIELDS } from "@kolikry/domain";
import { useSetState } from "@mantine/hooks";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

// Keeps a draft while the reviewer opens another application or page.
const draftsBySubmission = new Map();

function getPayoutAccount({ momoOperator, momoNumber }) {
  return { momoOperator, momoNumber };
}

function createDraft(courier) {
  return { states: {}, notes: {}, editedReason: null, checkedAccount: getPayoutAccount(courier) };
}

/** Holds the verdict and the note of each of `courier`'s documents, by kind, and the reason. */
export function useReviewDraft(courier) {
  const { t } = useTranslation();
  const submissionKey = `${courier.id} ${courier.submittedAt}`;
  const [draft, updateDraft] = useSetState(
    draftsBySubmission.get(submissionKey) ?? createDraft(courier),
  );
  useEffect(() => {
    draftsBySubmission.set(submissionKey, draft);
  }, [submissionKey, draft]);

  const { states, notes, editedReason, checkedAccount } = draft;
  const refusedDocuments = courier.documents
    .filter(({ kind }) => states[kind] === "refused")
    .map(({ kind }) => ({ kind, note: notes[kind] }));
  // Until the reviewer edits it, the reason names the refused documents in the courier's language.
  const defaultReason = refusedDocuments
    .map(({ kind }) => t(`applications.defaultReasons.${kind}`, { lng: courier.locale }))
    .join(" ");

  return {
    states,
    setStates: (changes) => updateDraft({ states: { ...states, ...changes } }),
    notes,
    setNotes: (changes) => updateDraft({ notes: { ...notes, ...changes } }),
    reason: editedReason ?? defaultReason,
    setReason: (reason) => updateDraft({ editedReason: reason }),
    refusedDocuments,
    isEveryDocumentMarked: courier.documents.every(({ kind }) => kind in states),
    // The account stays editable during the review, and a refresh could replace it unnoticed.
    hasAccountChanged: MOMO_FIELDS.some((field) => checkedAccount[field] !== courier[field]),
    confirmAccount: () => updateDraft({ checkedAccount: getPayoutAccount(courier) }),
  };
}
