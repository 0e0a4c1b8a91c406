import { Center } from "@mantine/core";
import { Icon } from "./Icon.jsx";
import { getToneProps } from "./tones.js";

const LOGO_SHAPE = { borderRadius: "50% 50% 50% 12%" };

export function IconTile({ icon, tone = "brand", size = 40 }) {
  return (
    <Center w={size} h={size} flex="none" style={LOGO_SHAPE} {...getToneProps(tone)}>
      <Icon path={icon} size={size / 2} />
    </Center>
  );
}
