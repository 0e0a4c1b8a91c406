import {
  formatGnf,
  formatNationalNumber,
  MOMO_OPERATOR_NAMES,
  parsePhoneNumber,
} from "@kolikry/domain";
import { Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { Notice } from "../../components/Notice.jsx";
import { ReasonDialog } from "../../components/ReasonDialog.jsx";
import { RequestDialog } from "../../components/RequestDialog.jsx";
import { useCourierAction } from "./useCourierAction.js";

const SUSPENSION_SUGGESTION_KEYS = [
  "couriers.suspend.suggestions.parcelMissing",
  "couriers.suspend.suggestions.complaints",
  "couriers.suspend.suggestions.documents",
];

export function SuspendDialog({ courier, onClose }) {
  const { t } = useTranslation();
  const suspendCourier = (reason) => api.post(`/admin/couriers/${courier.id}/suspend`, { reason });
  const dialogProps = useCourierAction("suspend", suspendCourier, { courier, onClose });
  return (
    <ReasonDialog
      {...dialogProps}
      isDanger
      locale={courier.locale}
      suggestionKeys={SUSPENSION_SUGGESTION_KEYS}
    >
      <Text c="dimmed">{t("couriers.suspend.description")}</Text>
    </ReasonDialog>
  );
}

export function ReinstateDialog({ courier: { id, fullName }, onClose }) {
  return (
    <RequestDialog
      keyPrefix="couriers.reinstate"
      textValues={{ fullName }}
      sendRequest={() => api.post(`/admin/couriers/${id}/reinstate`)}
      onClose={onClose}
    />
  );
}

export function ClosingWithdrawalDialog({ courier, onClose }) {
  return (
    <RequestDialog
      keyPrefix="couriers.closing"
      textValues={{
        amount: formatGnf(courier.wallet.balanceGnf),
        operator: MOMO_OPERATOR_NAMES[courier.momoOperator],
        number: formatNationalNumber(courier.momoNumber),
      }}
      sendRequest={() => api.post(`/admin/couriers/${courier.id}/closing-withdrawal`)}
      onClose={onClose}
    />
  );
}

export function PhoneDialog({ courier, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { phone: "" },
    validate: { phone: (text) => (parsePhoneNumber(text) ? null : t("errors.invalid_phone")) },
  });
  const changePhone = (values) => api.put(`/admin/couriers/${courier.id}/phone`, values);
  const dialogProps = useCourierAction("phone", changePhone, { courier, onClose, form });
  return (
    <ConfirmDialog {...dialogProps}>
      <Notice tone="warning">{t("couriers.phone.warning")}</Notice>
      <TextInput
        type="tel"
        label={t("couriers.phone.newNumber")}
        description={t("couriers.phone.description")}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps("phone")}
      />
    </ConfirmDialog>
  );
}
