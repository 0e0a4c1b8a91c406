import { Avatar } from "@mantine/core";

export function InitialsAvatar({ name, color = "brand", size = 36 }) {
  return <Avatar name={name} color={color} size={size} aria-hidden />;
}
