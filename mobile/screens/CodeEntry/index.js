import { CODE_LENGTH } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { OnboardingCard } from "../../components/OnboardingCard.js";
import { OnboardingScreen } from "../../components/OnboardingScreen.js";
import { CodeField } from "./components/CodeField.js";
import { Recipient } from "./components/Recipient.js";
import { ResendControl } from "./components/ResendControl.js";
import { useCodeEntry } from "./hooks/useCodeEntry.js";

export function CodeEntryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const entry = useCodeEntry(route.params);

  const resendControl = (
    <ResendControl
      deadlineMs={entry.resendDeadlineMs}
      variant={entry.needsNewCode ? "primary" : "text"}
      isLoading={entry.isResending}
      onPress={entry.resendCode}
    />
  );
  const continueButton = (
    <Button
      label={t("common.continue")}
      variant={entry.code.length === CODE_LENGTH ? "primary" : "secondary"}
      isLoading={entry.isVerifying}
      onPress={entry.submitCode}
    />
  );

  return (
    <OnboardingScreen title={t("signIn.code.title")} onBack={navigation.goBack}>
      <OnboardingCard footer={entry.needsNewCode ? resendControl : continueButton}>
        <Recipient phone={route.params.phone} onEdit={navigation.goBack} />
        <CodeField
          // Remounting after a resend focuses the field again.
          key={entry.resendDeadlineMs}
          value={entry.code}
          error={entry.errorMessage}
          isReadOnly={entry.needsNewCode}
          onChangeText={entry.changeCode}
        />
        {!entry.needsNewCode && resendControl}
      </OnboardingCard>
    </OnboardingScreen>
  );
}
