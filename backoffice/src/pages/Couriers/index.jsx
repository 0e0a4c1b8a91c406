import { formatAmount, formatPhoneNumber } from "@kolikry/domain";
import { Group, Text } from "@mantine/core";
import { mdiMagnify, mdiMotorbike } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { CourierBadges } from "../../components/CourierBadges.jsx";
import { FilterPills } from "../../components/FilterPills.jsx";
import { InitialsAvatar } from "../../components/InitialsAvatar.jsx";
import { Page } from "../../components/Page.jsx";
import { PagedTable } from "../../components/PagedTable.jsx";
import { RowLink } from "../../components/RowLink.jsx";
import { SearchField } from "../../components/SearchField.jsx";
import { usePagedList } from "../../hooks/usePagedList.js";
import { useUrlFilters } from "../../hooks/useUrlFilters.js";
import { formatVehicle } from "../../utils/details.js";

const STATUS_FILTERS = ["online", "approved", "suspended", "pending", "rejected", "draft"];

function CourierCell({ courier: { id, fullName, phone } }) {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <InitialsAvatar name={fullName} />
      <div>
        <RowLink to={`/couriers/${id}`}>{fullName ?? t("couriers.unnamed")}</RowLink>
        <Text size="xs" c="dimmed" w="max-content">
          {formatPhoneNumber(phone)}
        </Text>
      </div>
    </Group>
  );
}

function VehicleCell({ courier: { vehicleType, plate } }) {
  const { t } = useTranslation();
  return (
    <>
      {formatVehicle({ vehicleType }, t)}
      <Text size="xs" c="dimmed" w="max-content">
        {plate}
      </Text>
    </>
  );
}

function useCourierColumns() {
  const { t } = useTranslation();
  const columns = [
    { key: "courier", render: (courier) => <CourierCell courier={courier} /> },
    { key: "vehicle", render: (courier) => <VehicleCell courier={courier} /> },
    { key: "status", render: (courier) => <CourierBadges courier={courier} /> },
    {
      key: "deliveries",
      visibleFrom: "md",
      align: "right",
      render: ({ completedCount }) => formatAmount(completedCount),
    },
    {
      key: "balance",
      align: "right",
      render: ({ balanceGnf }) => <Text fw={700}>{formatAmount(balanceGnf)}</Text>,
    },
  ];
  return columns.map((column) => ({ ...column, header: t(`couriers.columns.${column.key}`) }));
}

export function CouriersPage() {
  const { t } = useTranslation();
  const [{ search, status }, setFilters] = useUrlFilters({ search: "", status: "" });
  const statusFilter = status === "online" ? { isOnline: true } : { status };
  const list = usePagedList("/admin/couriers", { search, ...statusFilter });
  const columns = useCourierColumns();
  const statusOptions = STATUS_FILTERS.map((value) => ({
    value,
    label: t(`couriers.statuses.${value}`),
  }));
  const isFiltered = search !== "" || status !== "";

  return (
    <Page
      title={t("couriers.title")}
      actions={
        <SearchField
          w={340}
          label={t("couriers.search")}
          value={search}
          onChange={(text) => setFilters({ search: text }, { replace: true })}
        />
      }
    >
      <FilterPills
        label={t("couriers.columns.status")}
        options={[{ value: "", label: t("common.all") }, ...statusOptions]}
        value={status}
        onChange={(value) => setFilters({ status: value })}
      />
      <PagedTable
        list={list}
        label={t("couriers.title")}
        columns={columns}
        empty={{
          icon: isFiltered ? mdiMagnify : mdiMotorbike,
          keyPrefix: isFiltered ? "couriers.noMatch" : "couriers.empty",
        }}
      />
    </Page>
  );
}
