import { Box, Text } from "@mantine/core";

export function LabeledValue({ label, children }) {
  return (
    <Box miw={0}>
      <Text size="xs" fw={700} c="dimmed" mb={2}>
        {label}
      </Text>
      <Text component="div" fw={600}>
        {children}
      </Text>
    </Box>
  );
}
