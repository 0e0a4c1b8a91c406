import { Group, Paper, Text } from "@mantine/core";
import { Link } from "react-router";
import { IconTile } from "./IconTile.jsx";
import classes from "./StatCard.module.css";

/** A figure with its `unit` and `caption`. With `to`, the whole card links to the list behind it. */
export function StatCard({ label, value, unit, caption, icon, isAlert, to }) {
  const linkProps = to && { component: Link, to, className: `${classes.link} mantine-focus-auto` };
  return (
    <Paper py="md" {...linkProps}>
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <div>
          <Text size="xs" fw={700} c="dimmed">
            {label}
          </Text>
          <Text fz={{ base: 21, md: 27 }} fw={800} lh={1.35}>
            {value}{" "}
            <Text span fw={700}>
              {unit}
            </Text>
          </Text>
          <Text size="sm" c={isAlert ? "danger" : "dimmed"}>
            {caption}
          </Text>
        </div>
        {icon && <IconTile icon={icon} tone={isAlert ? "danger" : "brand"} size={46} />}
      </Group>
    </Paper>
  );
}
