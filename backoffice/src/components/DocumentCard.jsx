import {
  Box,
  Button,
  Center,
  Loader,
  Paper,
  Stack,
  Text,
  Title,
  UnstyledButton,
} from "@mantine/core";
import { randomId, useDisclosure } from "@mantine/hooks";
import { mdiMagnifyPlusOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import classes from "./DocumentCard.module.css";
import { DocumentViewer } from "./DocumentViewer.jsx";
import { Icon } from "./Icon.jsx";

function DocumentPreview({ title, fileUrl, onOpen }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState("loading");
  if (status === "failed") {
    return (
      <Stack className={classes.preview} role="alert" align="center" justify="center" gap="xs">
        <Text size="sm" ta="center" px="md">
          {t("documents.loadFailed")}
        </Text>
        <Button size="xs" onClick={() => setStatus("loading")}>
          {t("common.retry")}
        </Button>
      </Stack>
    );
  }
  return (
    <UnstyledButton
      className={classes.preview}
      aria-label={t("documents.open", { title })}
      onClick={onOpen}
    >
      <img
        src={fileUrl}
        alt={title}
        onLoad={() => setStatus("loaded")}
        onError={() => setStatus("failed")}
      />
      <Center component="span" className={classes.zoomIcon}>
        {status === "loading" ? <Loader size={16} /> : <Icon path={mdiMagnifyPlusOutline} />}
      </Center>
    </UnstyledButton>
  );
}

/** One of `courier`'s documents, with an optional `badge` on the photo and `children` below it. */
export function DocumentCard({ courier, document, badge, children }) {
  const { t } = useTranslation();
  const [isViewerOpen, viewer] = useDisclosure();
  // A page reuses an image that it has shown, despite no-store, so each audited view needs a new URL.
  const [viewId] = useState(() => randomId(""));
  const fileUrl = `${document.fileUrl}?view=${viewId}`;
  const title = t(`documents.kinds.${document.kind}`);
  return (
    <Paper p="sm" role="group" aria-label={title}>
      <Stack gap="xs">
        <Title order={2} fz="md" fw={700} px={4}>
          {title}
        </Title>
        <Box pos="relative">
          <DocumentPreview title={title} fileUrl={fileUrl} onOpen={viewer.open} />
          <Box pos="absolute" top={8} left={8}>
            {badge}
          </Box>
        </Box>
        {children}
      </Stack>
      {isViewerOpen && (
        <DocumentViewer courier={courier} title={title} fileUrl={fileUrl} onClose={viewer.close} />
      )}
    </Paper>
  );
}
