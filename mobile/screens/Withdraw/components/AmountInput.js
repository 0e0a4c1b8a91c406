import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { AppText, MAX_LARGE_TEXT_SCALE } from "../../../components/AppText.js";
import { COLORS, SIZES, SPACING, TYPOGRAPHY } from "../../../constants/theme.js";
import { formatAmountEdit } from "../amountInput.js";

const PLACEHOLDER = "0";
const CURRENCY_WIDTH = 62;
// A longer text fits a 320 dp screen only at its unscaled size.
const MAX_SCALED_TEXT_LENGTH = "999 999".length;

/** A large centred amount that is formatted while typing, followed by the currency. */
export function AmountInput({ value, onChangeText, ref }) {
  const { t } = useTranslation();
  // Controlled only from an edit until the caret has moved: formatting would displace the caret.
  const [selection, setSelection] = useState();
  const maxFontScale = value.length > MAX_SCALED_TEXT_LENGTH ? 1 : MAX_LARGE_TEXT_SCALE;

  function handleChangeText(editedText) {
    const { text, caretIndex } = formatAmountEdit(value, editedText);
    setSelection(caretIndex < text.length ? { start: caretIndex, end: caretIndex } : undefined);
    onChangeText(text);
  }

  return (
    <View>
      {/* A transparent copy of the text positions the currency, so the input keeps its full width. */}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.currencyRow]}>
        <AppText
          variant="amount"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.textCopy}
        >
          {value || PLACEHOLDER}
        </AppText>
        <AppText variant="unitLarge" color={COLORS.textOnDark} style={styles.currency}>
          GNF
        </AppText>
      </View>
      <TextInput
        ref={ref}
        accessibilityLabel={t("wallet.withdraw.amount")}
        value={value}
        selection={selection}
        placeholder={PLACEHOLDER}
        placeholderTextColor={COLORS.textMutedOnDark}
        selectionColor={COLORS.brand}
        autoFocus
        keyboardType="number-pad"
        returnKeyType="done"
        maxFontSizeMultiplier={maxFontScale}
        onChangeText={handleChangeText}
        onSelectionChange={() => setSelection(undefined)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  currencyRow: {
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  textCopy: { flexShrink: 1, opacity: 0 },
  currency: { width: CURRENCY_WIDTH, paddingTop: SPACING.row, paddingLeft: SPACING.sm },
  input: {
    ...TYPOGRAPHY.amount,
    minHeight: SIZES.control,
    padding: 0,
    paddingRight: CURRENCY_WIDTH,
    color: COLORS.textOnDark,
    textAlign: "center",
  },
});
