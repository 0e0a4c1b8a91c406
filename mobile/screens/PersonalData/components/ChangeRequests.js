import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { SectionTitle } from "../../../components/SectionTitle.js";
import { DOCUMENT_ICONS, VEHICLE_ICONS } from "../../../constants/icons.js";
import { useContactSupport } from "../../../context/SupportContext.js";

/** Prepared support mails for the verified data that only a reviewer can change. */
export function ChangeRequests({ vehicleType }) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const topicIcons = { licence: DOCUMENT_ICONS.id_card, vehicle: VEHICLE_ICONS[vehicleType] };

  return (
    <>
      <SectionTitle title={t("profile.changes.title")} />
      <RowGroup>
        {Object.entries(topicIcons).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`profile.changes.${topic}`)}
            subtitle={t("profile.changes.detail")}
            hasChevron
            onPress={() =>
              contactSupport({
                subject: t(`support.${topic}Subject`),
                message: t(`support.${topic}Message`),
              })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
