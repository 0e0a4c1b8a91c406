import { Stack, Text } from "@mantine/core";
import { IconTile } from "./IconTile.jsx";

export function EmptyState({ icon, tone, title, description, action, isCompact, ...stackProps }) {
  return (
    <Stack align="center" ta="center" px="md" py={isCompact ? "md" : 56} gap="sm" {...stackProps}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 68} />
      <div>
        <Text size="lg" fw={800}>
          {title}
        </Text>
        <Text c="dimmed" maw={440} mt={4} style={{ textWrap: "balance" }}>
          {description}
        </Text>
      </div>
      {action}
    </Stack>
  );
}
