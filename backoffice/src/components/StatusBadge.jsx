import { Badge } from "@mantine/core";
import { getToneProps } from "./tones.js";

export function StatusBadge({ tone = "neutral", children }) {
  return (
    <Badge
      component="span"
      size="lg"
      fz="xs"
      px={11}
      tt="none"
      lts={0}
      miw="max-content"
      {...getToneProps(tone)}
    >
      {children}
    </Badge>
  );
}
