import { MOMO_OPERATOR_NAMES, MOMO_OPERATORS, WITHDRAWAL_VIEWS } from "@kolikry/domain";
import { Group, NativeSelect } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { FilterPills } from "../../components/FilterPills.jsx";
import { SearchField } from "../../components/SearchField.jsx";

export function WithdrawalFilters({ filters, onChange, onSearch }) {
  const { t } = useTranslation();
  const operatorOptions = MOMO_OPERATORS.map((value) => ({
    value,
    label: MOMO_OPERATOR_NAMES[value],
  }));
  return (
    <Group justify="space-between" gap="sm">
      <FilterPills
        label={t("withdrawals.operator")}
        options={[{ value: "", label: t("common.all") }, ...operatorOptions]}
        value={filters.operator}
        onChange={(operator) => onChange({ operator })}
      />
      <Group gap="xs">
        <NativeSelect
          aria-label={t("withdrawals.view")}
          data={WITHDRAWAL_VIEWS.map((value) => ({
            value,
            label: t(`withdrawals.views.${value}`),
          }))}
          value={filters.view}
          onChange={({ target }) => onChange({ view: target.value })}
        />
        <SearchField
          w={220}
          label={t("withdrawals.search")}
          value={filters.search}
          onChange={onSearch}
        />
      </Group>
    </Group>
  );
}
