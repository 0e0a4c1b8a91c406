import { formatNationalNumber, getLicenceStatus, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { Group, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../hooks/useFormatters.js";
import { useNow } from "../hooks/useNow.js";
import { formatVehicle, joinDetails, MISSING_VALUE } from "../utils/details.js";
import { LabeledValue } from "./LabeledValue.jsx";

const COLORS_BY_LICENCE_STATUS = { expiring: "warning", expired: "danger" };

function LicenceExpiry({ date }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getLicenceStatus(date, useNow());
  if (status === "valid") return formatDate(date);
  return (
    <Text inherit c={COLORS_BY_LICENCE_STATUS[status]}>
      {joinDetails(formatDate(date), t(`couriers.licenceStatuses.${status}`))}
    </Text>
  );
}

/** The vehicle, licence and payout account of a courier's application. A draft may lack any of them. */
export function DeclaredData({ courier }) {
  const { t } = useTranslation();
  const { licenceNumber, licenceExpiry, momoOperator, momoNumber } = courier;
  return (
    <Group justify="space-between" align="start" gap="sm">
      <LabeledValue label={t("couriers.fields.vehicleType")}>
        {formatVehicle(courier, t)}
      </LabeledValue>
      <LabeledValue label={t("couriers.fields.licenceNumber")}>
        {licenceNumber ?? MISSING_VALUE}
      </LabeledValue>
      <LabeledValue label={t("couriers.fields.licenceExpiry")}>
        {licenceExpiry ? <LicenceExpiry date={licenceExpiry} /> : MISSING_VALUE}
      </LabeledValue>
      <LabeledValue label={t("couriers.fields.payoutAccount")}>
        {joinDetails(
          MOMO_OPERATOR_NAMES[momoOperator],
          momoNumber && formatNationalNumber(momoNumber),
        )}
      </LabeledValue>
    </Group>
  );
}
