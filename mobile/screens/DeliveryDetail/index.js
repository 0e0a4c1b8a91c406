import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { DeliveryMap } from "../../components/DeliveryMap.js";
import { Divider } from "../../components/Divider.js";
import { Header } from "../../components/Header.js";
import { KeyValueRow } from "../../components/KeyValueRow.js";
import { Notice } from "../../components/Notice.js";
import { QueryFallbackScreen } from "../../components/QueryFallbackScreen.js";
import { RouteStops } from "../../components/RouteStops.js";
import { Screen } from "../../components/Screen.js";
import { SupportRow } from "../../components/SupportRow.js";
import { RADII, SPACING } from "../../constants/theme.js";
import { useDelivery } from "../../hooks/useDelivery.js";
import { DeliveryResult } from "./components/DeliveryResult.js";
import { DeliveryTimeline } from "./components/DeliveryTimeline.js";
import { EarningCard } from "./components/EarningCard.js";

export function DeliveryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useDelivery(route.params.deliveryId);
  const delivery = query.data;

  if (!delivery) return <QueryFallbackScreen title={t("history.detail.title")} query={query} />;

  return (
    <Screen
      header={
        <Header title={t(`history.detail.${delivery.state}`)} onBack={navigation.goBack}>
          <DeliveryResult delivery={delivery} />
        </Header>
      }
    >
      {delivery.state === "cancelled" && (
        <Notice
          tone="danger"
          title={t(`delivery.reasons.${delivery.cancelReason}`)}
          message={t(
            delivery.cancelledBy === "courier"
              ? "history.detail.cancelledByCourier"
              : "history.detail.cancelledByOperations",
          )}
        />
      )}
      <Card>
        <View aria-hidden style={styles.map}>
          <DeliveryMap delivery={delivery} leg="trip" />
        </View>
        <RouteStops delivery={delivery} />
        {delivery.orderReference && (
          <>
            <Divider />
            <KeyValueRow
              label={t("history.detail.order")}
              value={delivery.orderReference}
              isSelectable
            />
          </>
        )}
      </Card>
      {delivery.state === "delivered" && <EarningCard delivery={delivery} />}
      <DeliveryTimeline delivery={delivery} />
      <SupportRow subject={t("history.detail.title")} recordId={delivery.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 160,
    marginTop: -SPACING.sm,
    marginHorizontal: -SPACING.sm,
    overflow: "hidden",
    borderRadius: RADII.tile,
  },
});
