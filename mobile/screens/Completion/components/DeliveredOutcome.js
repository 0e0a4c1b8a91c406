import { formatGnf } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Amount } from "../../../components/Amount.js";
import { Divider } from "../../../components/Divider.js";
import { EarningBreakdown } from "../../../components/EarningBreakdown.js";
import { KeyValueRow } from "../../../components/KeyValueRow.js";
import { Notice } from "../../../components/Notice.js";
import { Skeleton } from "../../../components/Skeleton.js";
import { COLORS } from "../../../constants/theme.js";
import { useConnectivity } from "../../../hooks/useConnectivity.js";
import { useWallet } from "../../../hooks/useWallet.js";
import { OutcomeLayout } from "./OutcomeLayout.js";

const DELIVERED_MARK = { icon: "check-bold", color: COLORS.success, iconColor: COLORS.textOnDark };
const UNSENT_MARK = { icon: "cloud-upload", color: COLORS.warning, iconColor: COLORS.text };

/** Shows no figure while the cached wallet may still be the one from before the earning. */
function NewBalance({ isQueued }) {
  const { t } = useTranslation();
  const { data: wallet, isFetching, isError } = useWallet();
  if (isError) return null;
  const isCurrent = wallet && !isQueued && !isFetching;

  return (
    <>
      <Divider />
      <KeyValueRow
        label={t("delivery.completed.balance")}
        value={isCurrent ? formatGnf(wallet.balanceGnf) : <Skeleton width={96} />}
      />
    </>
  );
}

export function DeliveredOutcome({ outcome: { delivery, isQueued }, onDismiss }) {
  const { t } = useTranslation();
  const { isConnected } = useConnectivity();
  // Every step is queued briefly, so the warning shows only without a connection.
  const isWaitingForNetwork = isQueued && !isConnected;

  return (
    <OutcomeLayout
      mark={isWaitingForNetwork ? UNSENT_MARK : DELIVERED_MARK}
      title={t("delivery.completed.title")}
      amount={
        <Amount
          amountGnf={delivery.earningGnf}
          variant="amount"
          color={COLORS.textOnDark}
          align="center"
          isSigned={!isQueued}
        />
      }
      message={t(isQueued ? "delivery.completed.notCredited" : "delivery.completed.credited")}
      onDismiss={onDismiss}
    >
      <EarningBreakdown delivery={delivery} />
      {isWaitingForNetwork ? (
        <Notice icon="cellphone-check" message={t("delivery.completed.queued")} />
      ) : (
        <NewBalance isQueued={isQueued} />
      )}
    </OutcomeLayout>
  );
}
