import { formatShortId } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button.js";
import { Divider } from "../../../components/Divider.js";
import { KeyValueRow } from "../../../components/KeyValueRow.js";
import { ListRow } from "../../../components/ListRow.js";
import { COLORS } from "../../../constants/theme.js";
import { useDeliverySupport } from "../../../hooks/useDeliverySupport.js";
import { describeError } from "../../../utils/describeError.js";
import { OutcomeLayout } from "./OutcomeLayout.js";

const CANCELLED_MARK = { icon: "close-thick", color: COLORS.surface, iconColor: COLORS.dangerText };
const REFUSED_MARK = { icon: "exclamation-thick", color: COLORS.warning, iconColor: COLORS.text };

/** A cancellation with no parcel to return, or a step that the server refused. */
export function InterruptedOutcome({ outcome: { type, delivery, errorCode }, onDismiss }) {
  const { t } = useTranslation();
  const contactSupport = useDeliverySupport(delivery);
  const isRefused = type === "refused";

  return (
    <OutcomeLayout
      mark={isRefused ? REFUSED_MARK : CANCELLED_MARK}
      title={t(`delivery.ended.${type}.title`)}
      message={
        isRefused ? describeError({ code: errorCode }, t) : t(`delivery.ended.${type}.message`)
      }
      onDismiss={onDismiss}
    >
      <ListRow icon="storefront-outline" title={delivery.merchantName} style={styles.merchant} />
      <Divider />
      {type === "problem" && (
        <KeyValueRow
          label={t("delivery.reason")}
          value={t(`delivery.reasons.${delivery.cancelReason}`)}
        />
      )}
      <KeyValueRow
        label={t("delivery.ended.reference")}
        value={formatShortId(delivery.id)}
        isSelectable
      />
      <Button
        label={t("common.contactSupport")}
        variant="secondary"
        isCompact
        onPress={contactSupport}
      />
    </OutcomeLayout>
  );
}

const styles = StyleSheet.create({
  merchant: { paddingHorizontal: 0, paddingVertical: 0 },
});
