import { ActionIcon, Group, Stack, Text } from "@mantine/core";
import { useCounter } from "@mantine/hooks";
import {
  mdiMagnifyMinusOutline,
  mdiMagnifyPlusOutline,
  mdiRotateLeft,
  mdiRotateRight,
} from "@mdi/js";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../utils/details.js";
import { DeclaredData } from "./DeclaredData.jsx";
import { Dialog } from "./Dialog.jsx";
import classes from "./DocumentViewer.module.css";
import { Icon } from "./Icon.jsx";

const ZOOM_RANGE = { min: 1, max: 4 };

function ToolButton({ icon, label, onClick }) {
  return (
    <ActionIcon variant="light" size={44} aria-label={label} title={label} onClick={onClick}>
      <Icon path={icon} size={22} />
    </ActionIcon>
  );
}

/** Shows a document at full size under the declared data that it must match. */
export function DocumentViewer({ courier, title, fileUrl, onClose }) {
  const { t } = useTranslation();
  const viewportRef = useRef(null);
  const [scale, zoom] = useCounter(ZOOM_RANGE.min, ZOOM_RANGE);
  const [quarterTurnCount, rotation] = useCounter(0);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    viewport?.scrollTo(
      (viewport.scrollWidth - viewport.clientWidth) / 2,
      (viewport.scrollHeight - viewport.clientHeight) / 2,
    );
  }, [scale]);

  return (
    <Dialog title={joinDetails(title, courier.fullName)} size={1100} yOffset={16} onClose={onClose}>
      <Stack gap="sm">
        <DeclaredData courier={courier} />
        <div
          ref={viewportRef}
          className={`${classes.viewport} mantine-focus-auto`}
          role="group"
          aria-label={t("documents.viewport")}
          tabIndex={0}
        >
          <div className={classes.canvas} style={{ "--scale": scale }}>
            <img
              src={fileUrl}
              alt={title}
              data-sideways={quarterTurnCount % 2 !== 0}
              style={{ rotate: `${quarterTurnCount * 90}deg` }}
            />
          </div>
        </div>
        <Group justify="center" gap="xs">
          <ToolButton
            icon={mdiRotateLeft}
            label={t("documents.rotateLeft")}
            onClick={rotation.decrement}
          />
          <ToolButton
            icon={mdiMagnifyMinusOutline}
            label={t("documents.zoomOut")}
            onClick={zoom.decrement}
          />
          <Text role="status" fw={700} w={40} ta="center">
            ×{scale}
          </Text>
          <ToolButton
            icon={mdiMagnifyPlusOutline}
            label={t("documents.zoomIn")}
            onClick={zoom.increment}
          />
          <ToolButton
            icon={mdiRotateRight}
            label={t("documents.rotateRight")}
            onClick={rotation.increment}
          />
        </Group>
      </Stack>
    </Dialog>
  );
}
