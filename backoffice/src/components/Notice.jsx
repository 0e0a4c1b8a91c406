import { Group, Text } from "@mantine/core";
import { mdiAlertCircleOutline } from "@mdi/js";
import { Icon } from "./Icon.jsx";
import { getToneProps } from "./tones.js";

export function Notice({ tone, icon = mdiAlertCircleOutline, children, ...groupProps }) {
  return (
    <Group
      gap="xs"
      px="md"
      py="sm"
      bdrs="md"
      wrap="nowrap"
      align="start"
      {...getToneProps(tone)}
      {...groupProps}
    >
      <Icon path={icon} />
      <Text component="div" size="sm" fw={600} lh="20px" miw={0}>
        {children}
      </Text>
    </Group>
  );
}
