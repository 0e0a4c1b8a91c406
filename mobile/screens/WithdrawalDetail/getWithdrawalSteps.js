/** Returns the Timeline steps of `withdrawal`, from its request to its payment or reversal. */
export function getWithdrawalSteps({ state, createdAt, claimedAt, settledAt }, t, formatDateTime) {
  function createStep(name, stepState, detail) {
    return { title: t(`wallet.steps.${name}`), state: stepState, detail };
  }

  const requestStep = createStep("requested", "done", formatDateTime(createdAt));
  if (state === "requested") {
    return [
      requestStep,
      createStep("processing", "current", t("wallet.steps.queued")),
      createStep("payout", "upcoming", t("wallet.steps.expected")),
    ];
  }

  const earlierSteps = [requestStep, createStep("processing", "done", formatDateTime(claimedAt))];
  if (state === "processing") {
    return [...earlierSteps, createStep("payout", "current", t("wallet.steps.expected"))];
  }
  if (state === "paid") {
    return [...earlierSteps, createStep("paid", "done", formatDateTime(settledAt))];
  }
  return [
    ...earlierSteps,
    createStep("failed", "failed", formatDateTime(settledAt)),
    createStep("reversal", "done", t("wallet.steps.reversalDetail")),
  ];
}
