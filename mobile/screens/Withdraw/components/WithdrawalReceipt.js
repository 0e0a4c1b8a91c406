import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { Button } from "../../../components/Button.js";
import { Header } from "../../../components/Header.js";
import { PayoutAccountCard } from "../../../components/PayoutAccountCard.js";
import { Screen } from "../../../components/Screen.js";
import { StatusMessage } from "../../../components/StatusMessage.js";
import { ROUTES } from "../../../constants/routes.js";
import { COLORS } from "../../../constants/theme.js";

const VARIANTS = {
  sent: { icon: "check-bold", tone: "success" },
  alreadyOpen: { icon: "timer-sand", tone: "brand" },
};

/** Replaces the form with the `withdrawal` that was just "sent", or that was "alreadyOpen". */
export function WithdrawalReceipt({ variant, withdrawal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      header={
        <Header title={t("wallet.types.withdrawal")} onBack={navigation.goBack}>
          <Amount
            amountGnf={withdrawal.amountGnf}
            variant="amount"
            color={COLORS.textOnDark}
            align="center"
          />
        </Header>
      }
      footer={
        <>
          <Button label={t("wallet.receipt.close")} variant="dark" onPress={navigation.goBack} />
          <Button
            label={t("wallet.receipt.track")}
            variant="text"
            onPress={() =>
              navigation.replace(ROUTES.withdrawalDetail, { withdrawalId: withdrawal.id })
            }
          />
        </>
      }
    >
      <StatusMessage
        {...VARIANTS[variant]}
        iconSize={64}
        title={t(`wallet.receipt.${variant}.title`)}
        message={t(`wallet.receipt.${variant}.message`)}
        style={styles.message}
      />
      <PayoutAccountCard withdrawal={withdrawal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: "center" },
});
