// Copy buttons appear on the reviewer's own claims only, since nobody else may pay a withdrawal.
import {
  COUNTRY_CALLING_CODE,
  formatAmount,
  formatNationalNumber,
  formatShortId,
  isClaimedBy,
  MOMO_OPERATOR_NAMES,
  WITHDRAWAL_ALERT_DELAY_MS,
} from "@kolikry/domain";
import { Group, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { CopyButton } from "../../components/CopyButton.jsx";
import { CourierLink } from "../../components/CourierLink.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { WithdrawalBadge } from "../../components/WithdrawalBadge.jsx";
import { useSession } from "../../context/SessionContext.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { joinDetails, MISSING_VALUE } from "../../utils/details.js";
import { ReassignButton } from "./ReassignButton.jsx";

const TONES_BY_FLAG = {
  may_already_be_paid: "warning",
  suspended_courier: "danger",
  new_account: "danger",
};

function useIsOwnClaim(withdrawal) {
  return isClaimedBy(withdrawal, useSession().reviewer.id);
}

export function RiskBadges({ flags }) {
  const { t } = useTranslation();
  return flags.map((flag) => (
    <StatusBadge key={flag} tone={TONES_BY_FLAG[flag]}>
      {t(`withdrawals.flags.${flag}`)}
    </StatusBadge>
  ));
}

export function CourierCell({ withdrawal }) {
  const { t } = useTranslation();
  const { id, courierId, courierName, isClosing, reassignedAt } = withdrawal;
  return (
    <>
      <CourierLink courierId={courierId} name={courierName} />
      <Text size="xs" c="dimmed">
        {joinDetails(
          formatShortId(id),
          isClosing && t("withdrawals.closing"),
          reassignedAt && t("withdrawals.reassigned"),
        )}
      </Text>
    </>
  );
}

export function AccountCell({ withdrawal }) {
  const { t } = useTranslation();
  const isOwnClaim = useIsOwnClaim(withdrawal);
  const { operator, number } = withdrawal;
  return (
    <Group gap={2} wrap="nowrap" w="max-content">
      <div>
        <Text fw={600}>{number ? formatNationalNumber(number) : MISSING_VALUE}</Text>
        <Text size="xs" c="dimmed">
          {MOMO_OPERATOR_NAMES[operator]}
        </Text>
      </div>
      {isOwnClaim && (
        <CopyButton
          value={number.replace(COUNTRY_CALLING_CODE, "")}
          label={t("withdrawals.copyNumber")}
        />
      )}
    </Group>
  );
}

export function AmountCell({ withdrawal }) {
  const { t } = useTranslation();
  const isOwnClaim = useIsOwnClaim(withdrawal);
  return (
    <Group gap={2} wrap="nowrap" justify="end">
      {isOwnClaim && (
        <CopyButton value={withdrawal.amountGnf} label={t("withdrawals.copyAmount")} />
      )}
      <Text fw={700}>{formatAmount(withdrawal.amountGnf)}</Text>
    </Group>
  );
}

export function DelayCell({ withdrawal: { createdAt, settledAt }, now, ...textProps }) {
  const { formatDuration } = useFormatters();
  const delayMs = new Date(settledAt ?? now) - new Date(createdAt);
  const isLate = !settledAt && delayMs >= WITHDRAWAL_ALERT_DELAY_MS;
  return (
    <Text w="max-content" {...textProps} {...(isLate && { c: "danger", fw: 700 })}>
      {formatDuration(delayMs)}
    </Text>
  );
}

function ClaimBadge({ withdrawal }) {
  const { t } = useTranslation();
  const { isAdministrator } = useSession();
  const isOwnClaim = useIsOwnClaim(withdrawal);
  const [givenName] = withdrawal.claimantName.split(" ");
  return (
    <>
      <StatusBadge tone={isOwnClaim ? "brand" : "neutral"}>
        <span title={withdrawal.claimantName}>
          {isOwnClaim
            ? t("withdrawals.ownClaim")
            : t("withdrawals.otherClaim", { name: givenName })}
        </span>
      </StatusBadge>
      {isAdministrator && <ReassignButton withdrawal={withdrawal} />}
    </>
  );
}

export function StateCell({ withdrawal }) {
  const { formatDateTime } = useFormatters();
  const { state, flags, settledAt, claimantName, reference, failureReason } = withdrawal;
  return (
    <Group gap={6}>
      {state === "processing" ? (
        <ClaimBadge withdrawal={withdrawal} />
      ) : (
        <WithdrawalBadge state={state} />
      )}
      <RiskBadges flags={flags} />
      {settledAt && (
        <div>
          <Text size="xs" fw={600}>
            {reference ?? failureReason}
          </Text>
          <Text size="xs" c="dimmed">
            {joinDetails(formatDateTime(settledAt), claimantName)}
          </Text>
        </div>
      )}
    </Group>
  );
}
