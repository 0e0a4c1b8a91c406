import { Box, Group, Paper, Text } from "@mantine/core";
import { IconTile } from "./IconTile.jsx";

/** A pending task of the reviewer, on one line with the `action` button that resolves it. */
export function ActionCard({ icon, tone, title, description, action }) {
  return (
    <Paper py="sm">
      <Group gap="sm" wrap="nowrap">
        <IconTile icon={icon} tone={tone} />
        <Box flex={1}>
          <Text fw={700} c={tone}>
            {title}
          </Text>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </Box>
        {action}
      </Group>
    </Paper>
  );
}
