import { formatPhoneNumber } from "@kolikry/domain";
import { Group, Paper } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useParams } from "react-router";
import { CourierBadges } from "../../components/CourierBadges.jsx";
import { DeclaredData } from "../../components/DeclaredData.jsx";
import { DetailFallbackPage } from "../../components/DetailFallbackPage.jsx";
import { DuplicateNotice } from "../../components/DuplicateNotice.jsx";
import { FilterPills } from "../../components/FilterPills.jsx";
import { Notice } from "../../components/Notice.jsx";
import { Page } from "../../components/Page.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useUrlFilters } from "../../hooks/useUrlFilters.js";
import { joinDetails } from "../../utils/details.js";
import { CourierActions } from "./CourierActions.jsx";
import { CourierDeliveries } from "./CourierDeliveries.jsx";
import { CourierDocuments } from "./CourierDocuments.jsx";
import { Ledger } from "./Ledger.jsx";
import { WalletFigures } from "./WalletFigures.jsx";

// Documents are a section of their own, so that they load, and are audited, only when asked for.
const SECTIONS = ["deliveries", "ledger", "documents"];

function Subtitle({ courier }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const registration = t("couriers.registeredAt", { date: formatDate(courier.createdAt) });
  return (
    <Group gap="xs">
      {joinDetails(formatPhoneNumber(courier.phone), registration)}
      <CourierBadges courier={courier} />
    </Group>
  );
}

export function CourierDetailPage() {
  const { t } = useTranslation();
  const { courierId } = useParams();
  const [{ section }, setFilters] = useUrlFilters({ section: "deliveries" });
  const query = useApiQuery(`/admin/couriers/${encodeURIComponent(courierId)}`);
  const courier = query.data;
  if (!courier) {
    return <DetailFallbackPage query={query} title={t("couriers.title")} backTo="/couriers" />;
  }

  const { suspensionReason, rejectionReason } = courier;
  return (
    <Page
      title={courier.fullName ?? t("couriers.unnamed")}
      subtitle={<Subtitle courier={courier} />}
      actions={<CourierActions key={courier.id} courier={courier} />}
      backTo="/couriers"
    >
      {suspensionReason && (
        <Notice tone="danger">
          {t("couriers.suspensionReason", { reason: suspensionReason })}
        </Notice>
      )}
      {rejectionReason && (
        <Notice tone="warning">{t("couriers.rejectionReason", { reason: rejectionReason })}</Notice>
      )}
      <DuplicateNotice duplicates={courier.duplicates} />
      <WalletFigures courier={courier} />
      <Paper py="md">
        <DeclaredData courier={courier} />
      </Paper>
      <FilterPills
        label={t("couriers.section")}
        options={SECTIONS.map((value) => ({ value, label: t(`couriers.sections.${value}`) }))}
        value={section}
        onChange={(value) => setFilters({ section: value }, { preventScrollReset: true })}
      />
      {section === "deliveries" && <CourierDeliveries courierId={courier.id} />}
      {section === "ledger" && <Ledger courierId={courier.id} />}
      {section === "documents" && <CourierDocuments courier={courier} />}
    </Page>
  );
}
