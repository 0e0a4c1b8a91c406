import { AUDIT_ACTIONS_BY_SUBJECT_TYPE, AUDIT_SUBJECT_TYPES, MAX_PAGE_SIZE } from "@kolikry/domain";
import { Group, NativeSelect } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { DateRangeFilter } from "../../components/DateRangeFilter.jsx";
import { FilterPills } from "../../components/FilterPills.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";

export function AuditFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const members = useApiQuery("/admin/reviewers", { limit: MAX_PAGE_SIZE }).data?.items ?? [];
  const memberOptions = members.map(({ id, fullName }) => ({ value: id, label: fullName }));
  const subjectOptions = AUDIT_SUBJECT_TYPES.map((value) => ({
    value,
    label: t(`audit.subjectGroups.${value}`),
  }));
  const actionGroups = subjectOptions
    .filter((option) => ["", option.value].includes(filters.subjectType))
    .map((option) => ({
      group: option.label,
      items: AUDIT_ACTIONS_BY_SUBJECT_TYPE[option.value].map((value) => ({
        value,
        label: t(`audit.actions.${value}`),
      })),
    }));

  return (
    <>
      <FilterPills
        label={t("audit.subjectFilter")}
        options={[{ value: "", label: t("common.all") }, ...subjectOptions]}
        value={filters.subjectType}
        onChange={(subjectType) => onChange({ subjectType, action: "", subjectId: "" })}
      />
      <Group gap="xs">
        <NativeSelect
          aria-label={t("audit.columns.member")}
          flex="1 1 240px"
          data={[{ value: "", label: t("audit.allMembers") }, ...memberOptions]}
          value={filters.reviewerId}
          onChange={({ target }) => onChange({ reviewerId: target.value })}
        />
        <NativeSelect
          aria-label={t("audit.columns.action")}
          flex="1 1 240px"
          data={[{ value: "", label: t("audit.allActions") }, ...actionGroups]}
          value={filters.action}
          onChange={({ target }) => onChange({ action: target.value })}
        />
        <DateRangeFilter from={filters.from} to={filters.to} onChange={onChange} />
      </Group>
    </>
  );
}
