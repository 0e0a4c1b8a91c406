import { parsePhoneNumber } from "@kolikry/domain";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { ErrorNotice } from "../../components/ErrorNotice.js";
import { OnboardingCard } from "../../components/OnboardingCard.js";
import { OnboardingScreen } from "../../components/OnboardingScreen.js";
import { PhoneField } from "../../components/PhoneField.js";
import { ROUTES } from "../../constants/routes.js";
import { COLORS } from "../../constants/theme.js";
import { useContactSupport } from "../../context/SupportContext.js";
import { useFormField } from "../../hooks/useFormField.js";
import { useRequestCode } from "../../hooks/useRequestCode.js";
import { validatePhoneInput } from "../../utils/phoneInput.js";

export function PhoneEntryScreen({ navigation }) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const { mutate: requestCode, isPending, error, reset } = useRequestCode();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: "" } });
  const phoneField = useFormField({
    control,
    name: "phone",
    rules: { validate: validatePhoneInput },
  });

  const sendCode = handleSubmit((values) => {
    const phone = parsePhoneNumber(values.phone);
    const openCodeEntry = (resendAfterSeconds) =>
      navigation.navigate(ROUTES.codeEntry, { phone, resendAfterSeconds });

    Keyboard.dismiss();
    requestCode(phone, {
      onSuccess: ({ resendAfterSeconds }) => openCodeEntry(resendAfterSeconds),
      onError: ({ code, retryAfterSeconds }) => {
        if (code !== "resend_too_soon") return;
        // The code sent a moment ago is still valid.
        reset();
        openCodeEntry(retryAfterSeconds);
      },
    });
  });

  return (
    <OnboardingScreen title={t("signIn.phone.title")} onBack={navigation.goBack}>
      <OnboardingCard
        footer={
          <Button label={t("signIn.phone.sendCode")} isLoading={isPending} onPress={sendCode} />
        }
      >
        <AppText color={COLORS.textMuted}>{t("signIn.phone.introduction")}</AppText>
        <PhoneField
          label={t("signIn.phone.label")}
          autoFocus
          onSubmitEditing={sendCode}
          {...phoneField.inputProps}
        />
        <ErrorNotice
          error={error}
          actionLabel={error?.code === "sms_unavailable" && t("common.contactSupport")}
          onAction={() => contactSupport()}
        />
      </OnboardingCard>
    </OnboardingScreen>
  );
}
