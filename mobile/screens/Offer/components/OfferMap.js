import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DeliveryMap } from "../../../components/DeliveryMap.js";
import { RADII } from "../../../constants/theme.js";

export function OfferMap({ offer }) {
  const insets = useSafeAreaInsets();
  const delivery = useMemo(
    () => ({ ...offer.delivery, pickupPolyline: offer.pickupPolyline }),
    [offer],
  );

  return (
    <>
      <StatusBar style="dark" />
      <DeliveryMap
        delivery={delivery}
        leg="offer"
        padding={{ top: insets.top, bottom: RADII.sheet }}
      />
    </>
  );
}
