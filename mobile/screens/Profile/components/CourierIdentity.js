import { formatPhoneNumber } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Badge } from "../../../components/Badge.js";
import { Icon } from "../../../components/Icon.js";
import { COURIER_STATUS_TONES } from "../../../constants/statusTones.js";
import { COLORS, SPACING } from "../../../constants/theme.js";

const AVATAR_SIZE = 68;
// A longer name needs more than two lines as a heading on a 320 dp screen.
const MAX_HEADING_LENGTH = 30;

/** Returns the initials of the first and last words of `fullName`. */
function getInitials(fullName) {
  const [firstInitial, ...otherInitials] = fullName.split(" ").map(([initial]) => initial);
  return `${firstInitial}${otherInitials.at(-1) ?? ""}`.toUpperCase();
}

export function CourierIdentity({ courier }) {
  const { t } = useTranslation();
  const { fullName, phone, status } = courier;

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        {fullName ? (
          <AppText variant="subtitle" color={COLORS.textOnDark}>
            {getInitials(fullName)}
          </AppText>
        ) : (
          <Icon name="account" size={36} color={COLORS.textOnDark} />
        )}
      </View>
      <View accessible style={styles.text}>
        {fullName && (
          <AppText
            variant={fullName.length > MAX_HEADING_LENGTH ? "bodyBold" : "heading"}
            color={COLORS.textOnDark}
            numberOfLines={3}
          >
            {fullName}
          </AppText>
        )}
        <AppText variant="secondary" color={COLORS.textMutedOnDark}>
          {formatPhoneNumber(phone)}
        </AppText>
        <Badge
          label={t(`profile.statuses.${status}`)}
          tone={COURIER_STATUS_TONES[status]}
          style={styles.badge}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.row },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: COLORS.brand,
  },
  text: { flex: 1 },
  badge: { marginTop: 6 },
});
