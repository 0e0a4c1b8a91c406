/** Returns the Timeline steps of `withdrawal`: the request, its processing and the payout. */
export function getWithdrawalSteps(withdrawal, t, formatDateTime) {
  const { state, createdAt, claimedAt, settledAt, failureReason } = withdrawal;

  function createStep(name, stepState, detail) {
    return { title: t(`wallet.steps.${name}`), state: stepState, detail };
  }

  function getProcessingStep() {
    if (state === "requested") return createStep("processing", "current", t("wallet.steps.queued"));
    return createStep("processing", "done", claimedAt && formatDateTime(claimedAt));
  }

  function getPayoutStep() {
    if (state === "paid") return createStep("paid", "done", formatDateTime(settledAt));
    if (state === "failed") {
      return createStep("failed", "failed", `${formatDateTime(settledAt)}\n${failureReason}`);
    }
    const stepState = state === "processing" ? "current" : "upcoming";
    return createStep("payout", stepState, t("wallet.steps.expected"));
  }

  return [
    createStep("requested", "done", formatDateTime(createdAt)),
    getProcessingStep(),
    getPayoutStep(),
  ];
}
