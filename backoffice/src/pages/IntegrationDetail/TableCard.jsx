import { useTranslation } from "react-i18next";
import { PagedTable } from "../../components/PagedTable.jsx";
import { CardHeader } from "./CardHeader.jsx";

/** A PagedTable with a header. Its `title`, `description` and `empty` texts are under `keyPrefix`. */
export function TableCard({ keyPrefix, action, empty, ...tableProps }) {
  const { t } = useTranslation();
  return (
    <PagedTable
      label={t(`${keyPrefix}.title`)}
      header={<CardHeader keyPrefix={keyPrefix} action={action} />}
      empty={{ ...empty, keyPrefix: `${keyPrefix}.empty`, isCompact: true }}
      {...tableProps}
    />
  );
}
