import { formatShortId } from "@kolikry/domain";
import { Button } from "@mantine/core";
import { mdiClose, mdiHistory } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.jsx";
import { Page } from "../../components/Page.jsx";
import { PagedTable } from "../../components/PagedTable.jsx";
import { usePagedList } from "../../hooks/usePagedList.js";
import { useUrlFilters } from "../../hooks/useUrlFilters.js";
import { AuditFilters } from "./AuditFilters.jsx";
import { useAuditColumns } from "./useAuditColumns.jsx";

const DEFAULT_FILTERS = {
  subjectType: "",
  subjectId: "",
  reviewerId: "",
  action: "",
  from: "",
  to: "",
};

export function AuditLogPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useUrlFilters(DEFAULT_FILTERS);
  const list = usePagedList("/admin/audit-entries", filters);
  const columns = useAuditColumns();
  const isFiltered = Object.values(filters).some(Boolean);

  const clearButton = isFiltered && (
    <Button
      variant="default"
      leftSection={<Icon path={mdiClose} size={18} />}
      onClick={() => setFilters(DEFAULT_FILTERS)}
    >
      {t("audit.clearFilters")}
    </Button>
  );
  return (
    <Page
      title={t("audit.title")}
      subtitle={
        filters.subjectId
          ? t("audit.oneSubject", { id: formatShortId(filters.subjectId) })
          : t("audit.subtitle")
      }
      actions={clearButton}
    >
      <AuditFilters filters={filters} onChange={setFilters} />
      <PagedTable
        list={list}
        label={t("audit.title")}
        columns={columns}
        empty={{ icon: mdiHistory, keyPrefix: isFiltered ? "audit.noMatch" : "audit.empty" }}
      />
    </Page>
  );
}
