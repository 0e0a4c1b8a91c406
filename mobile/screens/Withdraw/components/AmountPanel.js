import {
  formatAmount,
  formatGnf,
  isRemainderBelowMinimum,
  MIN_WITHDRAWAL_GNF,
} from "@kolikry/domain";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Chip } from "../../../components/Chip.js";
import { ChipRow } from "../../../components/ChipRow.js";
import { Notice } from "../../../components/Notice.js";
import { COLORS, RADII, SPACING } from "../../../constants/theme.js";
import { parseAmountInput, validateAmountInput } from "../amountInput.js";
import { AmountInput } from "./AmountInput.js";

const PRESET_AMOUNTS_GNF = [20_000, 50_000];
// The panel extends this far above the content, so that overscroll opens no gap under the header.
const OVERSCROLL_HEIGHT = 600;

/** Registers `amount`, the field's text, in the form of `control`. */
export function AmountPanel({ control, balanceGnf }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: "amount",
    rules: { validate: (text) => validateAmountInput(text, balanceGnf) },
  });
  const amountGnf = parseAmountInput(field.value);
  const remainderGnf = balanceGnf - amountGnf;
  const minimum = formatGnf(MIN_WITHDRAWAL_GNF);

  function renderPreset(presetGnf, label) {
    return (
      <Chip
        key={presetGnf}
        label={label}
        isSelected={presetGnf === amountGnf}
        onPress={() => field.onChange(formatAmount(presetGnf))}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <View>
        <AmountInput ref={field.ref} value={field.value} onChangeText={field.onChange} />
        <View accessible style={styles.limits}>
          <AppText variant="secondaryStrong" color={COLORS.textOnDark}>
            {t("wallet.withdraw.balance", { balance: formatGnf(balanceGnf) })}
          </AppText>
          <AppText variant="secondary" color={COLORS.textMutedOnDark}>
            {t("wallet.withdraw.minimum", { minimum })}
          </AppText>
        </View>
      </View>
      {fieldState.error && (
        <Notice tone="danger" message={t(fieldState.error.message, { minimum })} />
      )}
      {amountGnf >= MIN_WITHDRAWAL_GNF && isRemainderBelowMinimum(remainderGnf) && (
        <Notice message={t("wallet.withdraw.remainder", { remainder: formatGnf(remainderGnf) })} />
      )}
      {balanceGnf > 0 && (
        <ChipRow>
          {PRESET_AMOUNTS_GNF.filter((presetGnf) => presetGnf < balanceGnf).map((presetGnf) =>
            renderPreset(presetGnf, formatAmount(presetGnf)),
          )}
          {renderPreset(balanceGnf, t("wallet.withdraw.all"))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    marginTop: -SPACING.screen - OVERSCROLL_HEIGHT,
    marginHorizontal: -SPACING.screen,
    padding: SPACING.panel,
    paddingTop: OVERSCROLL_HEIGHT,
    borderRadius: RADII.header,
    backgroundColor: COLORS.header,
  },
  limits: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.md,
  },
});
