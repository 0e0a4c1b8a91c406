import { ActionIcon, Button, Group } from "@mantine/core";
import { mdiPageFirst } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Icon } from "./Icon.jsx";

export function Pager({ pager }) {
  const { t } = useTranslation();
  if (pager.isFirstPage && !pager.hasNextPage) return null;
  return (
    <Group role="group" aria-label={t("common.pagination")} justify="end" gap={6} py="xs">
      {!pager.isFirstPage && (
        <ActionIcon
          variant="light"
          size={36}
          aria-label={t("common.firstPage")}
          onClick={pager.showFirstPage}
        >
          <Icon path={mdiPageFirst} />
        </ActionIcon>
      )}
      <Button
        variant="light"
        size="sm"
        disabled={!pager.hasPreviousPage}
        onClick={pager.showPreviousPage}
      >
        {t("common.previousPage")}
      </Button>
      <Button variant="light" size="sm" disabled={!pager.hasNextPage} onClick={pager.showNextPage}>
        {t("common.nextPage")}
      </Button>
    </Group>
  );
}
