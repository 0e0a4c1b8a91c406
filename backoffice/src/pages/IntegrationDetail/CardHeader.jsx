import { Box, Group, Text, Title } from "@mantine/core";

export function CardHeader({ title, badge, description, action }) {
  return (
    <Group justify="space-between" wrap="nowrap" p="xs">
      <div>
        <Group gap="xs">
          <Title order={2}>{title}</Title>
          {badge}
        </Group>
        <Text size="sm" c="dimmed" mt={2}>
          {description}
        </Text>
      </div>
      <Box flex="none">{action}</Box>
    </Group>
  );
}
