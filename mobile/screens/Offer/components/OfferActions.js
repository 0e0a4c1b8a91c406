import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button.js";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { SPACING } from "../../../constants/theme.js";
import { useHaptics } from "../../../hooks/useHaptics.js";

export function OfferActions({ isAccepting, error, onAccept, onDecline }) {
  const { t } = useTranslation();
  const { playTap } = useHaptics();

  function answerOffer(onAnswer) {
    playTap();
    onAnswer();
  }

  return (
    <View style={styles.actions}>
      <ErrorNotice error={error} />
      <View style={styles.buttons}>
        <Button
          label={t("offer.decline")}
          variant="secondary"
          isDisabled={isAccepting}
          onPress={() => answerOffer(onDecline)}
          style={styles.declineButton}
        />
        <Button
          label={t("offer.accept")}
          isLoading={isAccepting}
          onPress={() => answerOffer(onAccept)}
          style={styles.acceptButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  buttons: { flexDirection: "row", gap: SPACING.md },
  declineButton: { minWidth: "34%", paddingHorizontal: SPACING.sm },
  acceptButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
