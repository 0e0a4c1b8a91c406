import { Group, Text } from "@mantine/core";
import logoUrl from "../assets/logo.svg";

export function Logo({ wordmarkClassName }) {
  return (
    <Group gap={10} wrap="nowrap" role="img" aria-label="Kolikry">
      <img src={logoUrl} alt="" width={36} height={36} />
      <Text span fz={21} fw={800} lts={-0.5} className={wordmarkClassName}>
        kolikry
      </Text>
    </Group>
  );
}
