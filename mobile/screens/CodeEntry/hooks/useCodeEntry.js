import { CODE_LENGTH, SECOND_MS } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useHaptics } from "../../../hooks/useHaptics.js";
import { useRequestCode } from "../../../hooks/useRequestCode.js";
import { useVerifyCode } from "../../../hooks/useVerifyCode.js";
import { describeError } from "../../../utils/describeError.js";
import { showToast } from "../../../utils/toast.js";
import { parseCodeInput } from "../parseCodeInput.js";

const UNUSABLE_CODE_ERRORS = ["code_expired", "too_many_attempts"];

function isCodeUnusable(error) {
  return UNUSABLE_CODE_ERRORS.includes(error.code) || error.remainingAttemptCount === 0;
}

function calculateDeadlineMs(delaySeconds) {
  return Date.now() + delaySeconds * SECOND_MS;
}

export function useCodeEntry({ phone, resendAfterSeconds }) {
  const { t } = useTranslation();
  const { playError } = useHaptics();
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);
  const [resendDeadlineMs, setResendDeadlineMs] = useState(() =>
    calculateDeadlineMs(resendAfterSeconds),
  );

  function handleVerificationError(error) {
    playError();
    setErrorMessage(describeError(error, t));
    // After a network failure the digits may be right, so they stay for a retry.
    if (error.code === "invalid_code") setCode("");
  }

  function verifyCode(digits) {
    const isComplete = digits.length === CODE_LENGTH;
    setErrorMessage(isComplete ? null : t("signIn.code.incomplete"));
    if (isComplete) {
      verification.mutate({ phone, code: digits }, { onError: handleVerificationError });
    }
  }

  function changeCode(text) {
    const digits = parseCodeInput(text, code);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  function resendCode() {
    codeRequest.mutate(phone, {
      onSuccess: (response) => {
        verification.reset();
        setCode("");
        setErrorMessage(null);
        setResendDeadlineMs(calculateDeadlineMs(response.resendAfterSeconds));
        showToast(t("signIn.code.resent"));
      },
      onError: (error) => setErrorMessage(describeError(error, t)),
    });
  }

  return {
    code,
    errorMessage,
    resendDeadlineMs,
    isVerifying: verification.isPending,
    isResending: codeRequest.isPending,
    needsNewCode: verification.isError && isCodeUnusable(verification.error),
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
