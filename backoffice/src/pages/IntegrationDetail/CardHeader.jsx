import { Box, Group, Text, Title } from "@mantine/core";
import { useTranslation } from "react-i18next";

/** The catalogues hold the card's `title` and `description` under `keyPrefix`. */
export function CardHeader({ keyPrefix, badge, action }) {
  const { t } = useTranslation();
  return (
    <Group justify="space-between" wrap="nowrap" p="xs">
      <div>
        <Group gap="xs">
          <Title order={2}>{t(`${keyPrefix}.title`)}</Title>
          {badge}
        </Group>
        <Text size="sm" c="dimmed" mt={2}>
          {t(`${keyPrefix}.description`)}
        </Text>
      </div>
      <Box flex="none">{action}</Box>
    </Group>
  );
}
