import { VERIFIED_STATUSES } from "@kolikry/domain";
import { Button, FileButton, Group, Paper, SimpleGrid, Text } from "@mantine/core";
import { mdiFileAccountOutline } from "@mdi/js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { DocumentCard } from "../../components/DocumentCard.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { joinDetails } from "../../utils/details.js";
import { convertToJpeg } from "./convertToJpeg.js";

const TONES_BY_STATE = { uploaded: "warning", accepted: "success", refused: "danger" };

async function uploadDocument({ courierId, kind }, file) {
  const form = new FormData();
  form.append("kind", kind);
  form.append("file", await convertToJpeg(file));
  return api.post(`/admin/couriers/${courierId}/documents`, form);
}

function ReplaceButton({ document }) {
  const { t } = useTranslation();
  const resetInputRef = useRef(null);
  const [file, setFile] = useState(null);

  function clearFile() {
    setFile(null);
    resetInputRef.current?.(); // Otherwise choosing the same file again fires no change event.
  }

  const replacement = useApiMutation(() => uploadDocument(document, file), {
    isErrorInline: true,
    successMessage: t("documents.replace.success"),
    onSuccess: clearFile,
  });

  return (
    <>
      <FileButton
        accept="image/jpeg,image/png,image/webp"
        resetRef={resetInputRef}
        onChange={setFile}
      >
        {(buttonProps) => (
          <Button variant="light" size="sm" {...buttonProps}>
            {t("documents.replace.action")}
          </Button>
        )}
      </FileButton>
      {file && (
        <ConfirmDialog
          title={t(`documents.kinds.${document.kind}`)}
          confirmLabel={t("documents.replace.action")}
          mutation={replacement}
          onConfirm={replacement.mutate}
          onClose={clearFile}
        >
          <Text c="dimmed">{t("documents.replace.description", { fileName: file.name })}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function CourierDocuments({ courier }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (courier.documents.length === 0) {
    return (
      <Paper>
        <EmptyState
          icon={mdiFileAccountOutline}
          title={t("documents.empty.title")}
          description={t("documents.empty.description")}
        />
      </Paper>
    );
  }
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      {courier.documents.map((document) => (
        <DocumentCard
          key={document.id}
          courier={courier}
          document={document}
          badge={
            <StatusBadge tone={TONES_BY_STATE[document.state]}>
              {t(`documents.states.${document.state}`)}
            </StatusBadge>
          }
        >
          <Group justify="space-between" gap="xs" pl={4}>
            <Text size="sm" c="dimmed" miw={0}>
              {joinDetails(formatDate(document.uploadedAt), document.note)}
            </Text>
            {VERIFIED_STATUSES.includes(courier.status) && <ReplaceButton document={document} />}
          </Group>
        </DocumentCard>
      ))}
    </SimpleGrid>
  );
}
