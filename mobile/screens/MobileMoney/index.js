import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/ErrorNotice.js";
import { Header } from "../../components/Header.js";
import { MobileMoneyFields } from "../../components/MobileMoneyFields.js";
import { Screen } from "../../components/Screen.js";
import { COLORS } from "../../constants/theme.js";
import { useMobileMoneyForm } from "./hooks/useMobileMoneyForm.js";

export function MobileMoneyScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, saveAccount, isSaving, error } = useMobileMoneyForm();

  return (
    <Screen
      header={<Header title={t("profile.mobileMoney.title")} onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t("common.save")} isLoading={isSaving} onPress={saveAccount} />
        </>
      }
    >
      <AppText color={COLORS.textMuted}>{t("profile.mobileMoney.introduction")}</AppText>
      <MobileMoneyFields control={control} onSubmitEditing={saveAccount} />
    </Screen>
  );
}
