import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/IconButton.js";
import { SIZES, SPACING } from "../../../constants/theme.js";
import { useDeviceComponents } from "../../../hooks/useDeviceComponents.js";
import { usePosition } from "../../../hooks/usePosition.js";
import { useReducedMotion } from "../../../hooks/useReducedMotion.js";
import { getBounds } from "../../../utils/mapBounds.js";
import { WaitingPulse } from "./WaitingPulse.js";

/** Follows the courier until they pan. The pulse marks the centre, so it shows only until then. */
export function HomeMap({ padding, isWaiting }) {
  const { t } = useTranslation();
  const { MapView } = useDeviceComponents();
  const position = usePosition();
  const isMotionReduced = useReducedMotion();
  const [isPanned, setIsPanned] = useState(false);
  const bounds = useMemo(
    () => (position && !isPanned ? getBounds([position]) : null),
    [position, isPanned],
  );

  return (
    <>
      <MapView
        markers={position ? [{ kind: "courier", point: position }] : []}
        routes={[]}
        bounds={bounds}
        padding={padding}
        isAnimated={!isMotionReduced}
        onPan={() => setIsPanned(true)}
      />
      {isWaiting && bounds && <WaitingPulse padding={padding} />}
      {position && (
        <IconButton
          icon={isPanned ? "crosshairs" : "crosshairs-gps"}
          label={t("home.recenter")}
          onPress={() => setIsPanned(false)}
          style={[styles.recenterButton, { top: padding.top }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Centred beside TodayPill, which ends at `padding.top`.
  recenterButton: {
    position: "absolute",
    right: SPACING.screen,
    marginTop: -(SIZES.control + SIZES.touchTarget) / 2,
  },
});
