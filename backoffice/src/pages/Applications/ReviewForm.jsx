import { normalizeText } from "@kolikry/domain";
import { Button, Group, Paper, SimpleGrid, Text } from "@mantine/core";
import { mdiAlertOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ActionCard } from "../../components/ActionCard.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import classes from "./Applications.module.css";
import { DocumentReview } from "./DocumentReview.jsx";
import { MessageField } from "./MessageField.jsx";
import { useReviewDraft } from "./useReviewDraft.js";

const REASON_SUGGESTIONS = [
  "nameMismatch",
  "plateMismatch",
  "licenceMismatch",
  "licenceExpired",
  "duplicate",
];

/** Returns "approved" or "rejected", or what is still missing: "account", "documents" or "reason". */
function getDraftStatus({ hasAccountChanged, isEveryDocumentMarked, refusedDocuments, reason }) {
  if (hasAccountChanged) return "account";
  if (!isEveryDocumentMarked) return "documents";
  if (normalizeText(reason) !== "") return "rejected";
  return refusedDocuments.length > 0 ? "reason" : "approved";
}

export function ReviewForm({ courier, onReviewed }) {
  const { t } = useTranslation();
  const { id, fullName, submittedAt, momoOperator, momoNumber } = courier;
  const draft = useReviewDraft(courier);
  const { reason, refusedDocuments } = draft;
  const draftStatus = getDraftStatus(draft);
  const review = useApiMutation(
    (values) =>
      api.post(`/admin/couriers/${id}/review`, {
        ...values,
        submittedAt,
        momoOperator,
        momoNumber,
      }),
    {
      successMessage: (result, { verdict }) => t(`applications.success.${verdict}`, { fullName }),
      onSuccess: onReviewed,
    },
  );

  function getButtonProps(values) {
    const isReady = draftStatus === values.verdict;
    return {
      disabled: !isReady,
      loading: isReady && review.isPending,
      onClick: () => review.mutate(values),
    };
  }

  return (
    <>
      {draft.hasAccountChanged && (
        <ActionCard
          icon={mdiAlertOutline}
          tone="danger"
          title={t("applications.accountChange.title")}
          description={t("applications.accountChange.description")}
          action={
            <Button variant="light" size="sm" onClick={draft.confirmAccount}>
              {t("applications.accountChange.action")}
            </Button>
          }
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm" style={{ alignItems: "start" }}>
        {courier.documents.map((document) => (
          <DocumentReview key={document.id} courier={courier} document={document} draft={draft} />
        ))}
      </SimpleGrid>
      <Paper py="sm" px="md">
        <MessageField
          label={t(`couriers.reasonLabels.${courier.locale}`)}
          placeholder={t("applications.reasonPlaceholder")}
          locale={courier.locale}
          suggestionNames={REASON_SUGGESTIONS}
          value={reason}
          onChange={draft.setReason}
        />
      </Paper>
      <Group className={classes.verdictBar} gap="xs" justify="end">
        <Text size="sm" c="dimmed" flex="1 1 160px" aria-live="polite">
          {t(`applications.hints.${draftStatus}`)}
        </Text>
        <Button {...getButtonProps({ verdict: "approved" })}>{t("applications.approve")}</Button>
        <Button {...getButtonProps({ verdict: "rejected", reason, refusedDocuments })}>
          {t("applications.reject")}
        </Button>
      </Group>
    </>
  );
}
