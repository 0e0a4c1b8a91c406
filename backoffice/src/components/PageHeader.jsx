import { ActionIcon, Box, Group, Text, Title } from "@mantine/core";
import { mdiArrowLeft } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Icon } from "./Icon.jsx";

export function PageHeader({ title, subtitle, actions, backTo }) {
  const { t } = useTranslation();
  return (
    <Group justify="space-between" mih={42}>
      <title>{`${title} · Kolikry`}</title>
      <Group wrap="nowrap" miw={0} flex="1 1 auto">
        {backTo && (
          <ActionIcon
            component={Link}
            to={backTo}
            variant="default"
            size={42}
            aria-label={t("common.back")}
          >
            <Icon path={mdiArrowLeft} />
          </ActionIcon>
        )}
        <Box miw={0}>
          <Title order={1}>{title}</Title>
          {subtitle && (
            <Text component="div" c="dimmed" mt={2}>
              {subtitle}
            </Text>
          )}
        </Box>
      </Group>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}
