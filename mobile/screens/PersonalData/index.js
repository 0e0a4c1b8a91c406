import { formatPhoneNumber, getLicenceStatus, isApplicationEditable } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Divider.js";
import { Header } from "../../components/Header.js";
import { KeyValueRow } from "../../components/KeyValueRow.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { ROUTES } from "../../constants/routes.js";
import { LICENCE_STATUS_TONES } from "../../constants/statusTones.js";
import { useCourier } from "../../hooks/useCourier.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { ChangeRequests } from "./components/ChangeRequests.js";

export function PersonalDataScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const courier = useCourier().data;
  const licenceStatus = getLicenceStatus(courier.licenceExpiry, Date.now());
  const expiryDate = formatDate(courier.licenceExpiry);
  const isEditable = isApplicationEditable(courier.status);

  return (
    <Screen
      header={<Header title={t("profile.personalData.title")} onBack={navigation.goBack} />}
      footer={
        isEditable && (
          <Button
            label={t("applicationStatus.rejected.action")}
            onPress={() => navigation.navigate(ROUTES.application)}
          />
        )
      }
    >
      {licenceStatus !== "valid" && (
        <Notice
          tone={LICENCE_STATUS_TONES[licenceStatus]}
          title={t(`profile.licence.${licenceStatus}`, { date: expiryDate })}
          message={t("profile.licence.renewalAdvice")}
        />
      )}
      <Card>
        <KeyValueRow label={t("application.labels.fullName")} value={courier.fullName} />
        <KeyValueRow
          label={t("profile.personalData.phone")}
          value={formatPhoneNumber(courier.phone)}
        />
        <Divider />
        <KeyValueRow
          label={t("application.labels.vehicleType")}
          value={t(`common.vehicles.${courier.vehicleType}`)}
        />
        {courier.plate && (
          <KeyValueRow label={t("application.labels.plate")} value={courier.plate} />
        )}
        <Divider />
        <KeyValueRow label={t("profile.personalData.licence")} value={courier.licenceNumber} />
        <KeyValueRow label={t("profile.personalData.licenceExpiry")} value={expiryDate} />
      </Card>
      {!isEditable && <ChangeRequests vehicleType={courier.vehicleType} />}
    </Screen>
  );
}
