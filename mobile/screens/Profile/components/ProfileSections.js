import {
  DOCUMENT_KINDS,
  formatNationalNumber,
  getLicenceStatus,
  MOMO_OPERATOR_NAMES,
} from "@kolikry/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { VEHICLE_ICONS } from "../../../constants/icons.js";
import { ROUTES } from "../../../constants/routes.js";
import { COURIER_STATUS_TONES, LICENCE_STATUS_TONES } from "../../../constants/statusTones.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

export function ProfileSections({ courier }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { navigate } = useNavigation();
  const { status, vehicleType, plate, licenceExpiry, documents } = courier;
  const vehicleName = t(`common.vehicles.${vehicleType}`);
  const licenceStatus = getLicenceStatus(licenceExpiry, Date.now());
  const acceptedCount = documents.filter(({ state }) => state === "accepted").length;

  return (
    <RowGroup>
      {status !== "approved" && (
        <ListRow
          icon="clipboard-text-outline"
          tone={COURIER_STATUS_TONES[status]}
          title={t("applicationStatus.title")}
          subtitle={t("profile.seeStatus")}
          hasChevron
          onPress={() => navigate(ROUTES.applicationStatus)}
        />
      )}
      <ListRow
        icon={VEHICLE_ICONS[vehicleType]}
        tone={LICENCE_STATUS_TONES[licenceStatus]}
        title={plate ? `${vehicleName} · ${plate}` : vehicleName}
        subtitle={t(`profile.licence.${licenceStatus}`, {
          date: formatShortDate(licenceExpiry),
          year: licenceExpiry.slice(0, 4),
        })}
        hasChevron
        onPress={() => navigate(ROUTES.personalData)}
      />
      <ListRow
        icon="file-check-outline"
        title={t("documents.title")}
        subtitle={t("documents.acceptedCount", {
          count: acceptedCount,
          total: DOCUMENT_KINDS.length,
        })}
        hasChevron
        onPress={() => navigate(ROUTES.documents)}
      />
      <ListRow
        icon="cellphone"
        title={MOMO_OPERATOR_NAMES[courier.momoOperator]}
        subtitle={formatNationalNumber(courier.momoNumber)}
        hasChevron
        onPress={() => navigate(ROUTES.mobileMoney)}
      />
    </RowGroup>
  );
}
