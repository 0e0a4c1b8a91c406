import { useSetState } from "@mantine/hooks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Holds the verdict and the note of each of `courier`'s documents, by kind, and the reason. */
export function useReviewDraft(courier) {
  const { t } = useTranslation();
  const [states, setStates] = useSetState({});
  const [notes, setNotes] = useSetState({});
  const [editedReason, setReason] = useState(null);

  const refusedDocuments = courier.documents
    .filter(({ kind }) => states[kind] === "refused")
    .map(({ kind }) => ({ kind, note: notes[kind] }));
  // Until the reviewer edits it, the reason names the refused documents in the courier's language.
  const defaultReason = refusedDocuments
    .map(({ kind }) => t(`applications.defaultReasons.${kind}`, { lng: courier.locale }))
    .join(" ");

  return {
    states,
    setStates,
    notes,
    setNotes,
    reason: editedReason ?? defaultReason,
    setReason,
    refusedDocuments,
    isEveryDocumentMarked: courier.documents.every(({ kind }) => kind in states),
  };
}
