import { DELIVERY_VIEWS } from "@kolikry/domain";
import { Group } from "@mantine/core";
import { mdiMagnify, mdiPackageVariantClosed } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { DateRangeFilter } from "../../components/DateRangeFilter.jsx";
import { FilterPills } from "../../components/FilterPills.jsx";
import { Page } from "../../components/Page.jsx";
import { PagedTable } from "../../components/PagedTable.jsx";
import { SearchField } from "../../components/SearchField.jsx";
import { useDeliveryColumns } from "../../hooks/useDeliveryColumns.jsx";
import { usePagedList } from "../../hooks/usePagedList.js";
import { useUrlFilters } from "../../hooks/useUrlFilters.js";

const DEFAULT_FILTERS = { view: "all", from: "", to: "", search: "" };

export function DeliveriesPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters(DEFAULT_FILTERS);
  const list = usePagedList("/admin/deliveries", filters);
  const columns = useDeliveryColumns();
  const isFiltered = Object.keys(filters).some((name) => filters[name] !== DEFAULT_FILTERS[name]);

  // A search covers every delivery, so it and the other filters replace each other.
  const applySearch = (search) => setFilters({ ...DEFAULT_FILTERS, search }, { replace: true });
  const applyFilter = (changes) => setFilters({ ...changes, search: "" });

  return (
    <Page
      title={t("deliveries.title")}
      actions={
        <SearchField
          w={340}
          label={t("deliveries.search")}
          value={filters.search}
          onChange={applySearch}
        />
      }
    >
      <Group justify="space-between" gap="sm">
        <FilterPills
          label={t("deliveries.columns.state")}
          options={DELIVERY_VIEWS.map((value) => ({
            value,
            label: t(`deliveries.views.${value}`),
          }))}
          value={filters.view}
          onChange={(view) => applyFilter({ view })}
        />
        <DateRangeFilter from={filters.from} to={filters.to} onChange={applyFilter} />
      </Group>
      <PagedTable
        list={list}
        label={t("deliveries.title")}
        columns={columns}
        empty={{
          icon: isFiltered ? mdiMagnify : mdiPackageVariantClosed,
          keyPrefix: isFiltered ? "deliveries.noMatch" : "deliveries.empty",
        }}
      />
    </Page>
  );
}
