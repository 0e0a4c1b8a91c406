import { mdiPackageVariantClosed } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { PagedTable } from "../../components/PagedTable.jsx";
import { useDeliveryColumns } from "../../hooks/useDeliveryColumns.jsx";
import { usePagedList } from "../../hooks/usePagedList.js";

export function CourierDeliveries({ courierId }) {
  const { t } = useTranslation();
  const list = usePagedList("/admin/deliveries", { courierId });
  const columns = useDeliveryColumns().filter(({ key }) => key !== "courier");
  return (
    <PagedTable
      list={list}
      label={t("couriers.sections.deliveries")}
      columns={columns}
      empty={{ icon: mdiPackageVariantClosed, keyPrefix: "couriers.noDeliveries" }}
    />
  );
}
