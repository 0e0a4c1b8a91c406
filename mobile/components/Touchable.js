import { Pressable, StyleSheet } from "react-native";

/** The base of every tappable element: a button role and feedback while pressed. */
export function Touchable({ style, accessibilityRole = "button", ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
