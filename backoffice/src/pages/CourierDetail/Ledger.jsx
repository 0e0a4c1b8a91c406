import { formatShortId, formatSignedAmount, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { Group, Text } from "@mantine/core";
import { mdiWalletOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { PagedTable } from "../../components/PagedTable.jsx";
import { RowLink } from "../../components/RowLink.jsx";
import { WithdrawalBadge } from "../../components/WithdrawalBadge.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { usePagedList } from "../../hooks/usePagedList.js";

function renderSourceLink({ deliveryId, withdrawalId }) {
  const shortId = formatShortId(deliveryId ?? withdrawalId);
  const path = deliveryId ? `/deliveries/${deliveryId}` : `/withdrawals?search=${shortId}`;
  return <RowLink to={path}>{shortId}</RowLink>;
}

function renderDetail({ type, merchantName, withdrawalOperator, withdrawalState }) {
  return (
    <Group gap="xs">
      {merchantName ?? MOMO_OPERATOR_NAMES[withdrawalOperator]}
      {type === "withdrawal" && <WithdrawalBadge state={withdrawalState} />}
    </Group>
  );
}

function renderAmount({ amountGnf }) {
  return (
    <Text fw={700} c={amountGnf > 0 ? "success" : undefined}>
      {formatSignedAmount(amountGnf)}
    </Text>
  );
}

export function Ledger({ courierId }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const list = usePagedList(`/admin/couriers/${courierId}/transactions`);
  const columns = [
    { key: "reference", render: renderSourceLink },
    { key: "date", render: ({ createdAt }) => formatDateTime(createdAt) },
    { key: "type", render: ({ type }) => t(`couriers.ledger.types.${type}`) },
    { key: "detail", render: renderDetail },
    { key: "amount", align: "right", render: renderAmount },
  ];
  return (
    <PagedTable
      list={list}
      label={t("couriers.sections.ledger")}
      columns={columns.map((column) => ({
        ...column,
        header: t(`couriers.ledger.columns.${column.key}`),
      }))}
      empty={{ icon: mdiWalletOutline, keyPrefix: "couriers.ledger.empty" }}
    />
  );
}
