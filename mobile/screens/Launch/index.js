import { StyleSheet, View } from "react-native";
import { Logo } from "../../components/Logo.js";
import { COLORS } from "../../constants/theme.js";

/** Repeats the native splash screen, which does not show when the app restarts itself. */
export function LaunchScreen() {
  return (
    <View accessible accessibilityLabel="Kolikry" style={styles.screen}>
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.brand,
  },
});
