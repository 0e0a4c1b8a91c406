import { DEFAULT_LOCALE, formatGnf, MAX_REFERENCE_LENGTH } from "@kolikry/domain";
import { Text, TextInput } from "@mantine/core";
import { hasLength, useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { ReasonDialog } from "../../components/ReasonDialog.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { postBatch } from "./requests.js";
import { RiskBadges } from "./cells.jsx";
import { WithdrawalList } from "./WithdrawalList.jsx";

const FAILURE_SUGGESTION_KEYS = [
  "withdrawals.failed.suggestions.unknownAccount",
  "withdrawals.failed.suggestions.accountLimit",
  "withdrawals.failed.suggestions.operatorDown",
];

function PaymentDialog({ onConfirm, children, ...dialogProps }) {
  const { t } = useTranslation();
  const lengthError = t("errors.fields.max_length", { maxLength: MAX_REFERENCE_LENGTH });
  const form = useForm({
    initialValues: { reference: "" },
    validate: { reference: hasLength({ max: MAX_REFERENCE_LENGTH }, lengthError) },
  });
  return (
    <ConfirmDialog {...dialogProps} onConfirm={form.onSubmit((values) => onConfirm(values))}>
      {children}
      <TextInput
        label={t("withdrawals.paid.reference")}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("reference")}
      />
    </ConfirmDialog>
  );
}

/** Returns the language of the couriers who will read the reason, or the default if they differ. */
function getSharedLocale(withdrawals) {
  const [{ courierLocale }] = withdrawals;
  const isShared = withdrawals.every((withdrawal) => withdrawal.courierLocale === courierLocale);
  return isShared ? courierLocale : DEFAULT_LOCALE;
}

function FailureDialog({ onConfirm, ...dialogProps }) {
  return (
    <ReasonDialog
      {...dialogProps}
      isDanger
      suggestionKeys={FAILURE_SUGGESTION_KEYS}
      onConfirm={(reason) => onConfirm({ reason })}
    />
  );
}

/** Asks for confirmation, then sets `withdrawals` to `state`: "paid" or "failed". */
export function SettlementDialog({ state, withdrawals, onRefusals, onClose }) {
  const { t } = useTranslation();
  const settlement = useApiMutation(
    (values) => postBatch("settle", withdrawals, { ...values, state }),
    {
      isErrorInline: true,
      successMessage: ({ count }) => count > 0 && t(`withdrawals.${state}.success`, { count }),
      onSuccess({ refusals }) {
        onClose();
        onRefusals(refusals);
      },
    },
  );
  const totalGnf = withdrawals.reduce((sum, { amountGnf }) => sum + amountGnf, 0);
  const riskiestFirst = withdrawals.toSorted(
    (first, second) => second.flags.length - first.flags.length,
  );
  const StateDialog = state === "paid" ? PaymentDialog : FailureDialog;
  const failureProps = state === "failed" && { locale: getSharedLocale(withdrawals) };

  return (
    <StateDialog
      size={560}
      title={t(`withdrawals.${state}.title`, { count: withdrawals.length })}
      confirmLabel={t(`withdrawals.${state}.confirm`)}
      mutation={settlement}
      onConfirm={settlement.mutate}
      onClose={onClose}
      {...failureProps}
    >
      <div>
        <Text fz={27} fw={800} lh={1.3}>
          {formatGnf(totalGnf)}
        </Text>
        <Text c="dimmed">{t(`withdrawals.${state}.description`)}</Text>
      </div>
      <WithdrawalList
        withdrawals={riskiestFirst}
        renderDetail={({ flags }) => <RiskBadges flags={flags} />}
      />
    </StateDialog>
  );
}
