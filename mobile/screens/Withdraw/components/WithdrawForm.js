import { formatGnf, parsePhoneNumber } from "@kolikry/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button.js";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { Header } from "../../../components/Header.js";
import { MobileMoneyFields } from "../../../components/MobileMoneyFields.js";
import { Screen } from "../../../components/Screen.js";
import { SPACING } from "../../../constants/theme.js";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useCourier } from "../../../hooks/useCourier.js";
import { useHaptics } from "../../../hooks/useHaptics.js";
import { getMobileMoneyDefaults } from "../../../utils/mobileMoneyForm.js";
import { parseAmountInput, validateAmountInput } from "../amountInput.js";
import { AmountPanel } from "./AmountPanel.js";
import { ConfirmationDetails } from "./ConfirmationDetails.js";
import { WithdrawalSummary } from "./WithdrawalSummary.js";

/** `request` is the mutation of `useRequestWithdrawal`. */
export function WithdrawForm({ balanceGnf, request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { playSuccess, playError } = useHaptics();
  const { data: courier } = useCourier();
  const [defaultValues] = useState(() => ({ amount: "", ...getMobileMoneyDefaults(courier) }));
  const { control, handleSubmit } = useForm({ defaultValues });
  const amountText = useWatch({ control, name: "amount" });
  const isAmountValid = validateAmountInput(amountText, balanceGnf) === true;
  const amountGnf = isAmountValid ? parseAmountInput(amountText) : null;

  async function confirmWithdrawal({ amount, momoOperator, momoNumber }) {
    const withdrawal = {
      amountGnf: parseAmountInput(amount),
      operator: momoOperator,
      number: parsePhoneNumber(momoNumber),
    };
    const isConfirmed = await requestConfirmation({
      icon: "arrow-top-right",
      title: t("wallet.confirmation.title", { amount: formatGnf(withdrawal.amountGnf) }),
      message: t("wallet.confirmation.message"),
      details: <ConfirmationDetails withdrawal={withdrawal} />,
      confirmLabel: t("wallet.confirmation.action"),
      hasTapGuard: true,
    });
    if (isConfirmed) request.mutate(withdrawal, { onSuccess: playSuccess, onError: playError });
  }

  const submitForm = handleSubmit(confirmWithdrawal, playError);
  const buttonLabel = isAmountValid
    ? t("wallet.withdraw.action", { amount: formatGnf(amountGnf) })
    : t("common.continue");

  return (
    <Screen
      header={
        <Header
          title={t("wallet.withdraw.title")}
          onBack={navigation.goBack}
          style={styles.header}
        />
      }
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button label={buttonLabel} isLoading={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <AmountPanel control={control} balanceGnf={balanceGnf} />
      <MobileMoneyFields control={control} onSubmitEditing={submitForm} />
      <WithdrawalSummary remainderGnf={isAmountValid ? balanceGnf - amountGnf : null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // AmountPanel continues the header. It scrolls, to leave room for the number above the keyboard.
  header: { paddingBottom: SPACING.xs, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
