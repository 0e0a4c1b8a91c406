import { formatShortId } from "@kolikry/domain";
import { Anchor, Group, Text } from "@mantine/core";
import {
  mdiAccountOutline,
  mdiCashFast,
  mdiKeyOutline,
  mdiMotorbike,
  mdiPackageVariantClosed,
} from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { IconTile } from "../../components/IconTile.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";

// `courierId` is null once the courier's account is deleted, which leaves nothing to link to.
const SUBJECTS = {
  courier: {
    icon: mdiMotorbike,
    tone: "brand",
    getPath: ({ courierId }) => courierId && `/couriers/${courierId}`,
  },
  withdrawal: {
    icon: mdiCashFast,
    tone: "success",
    getPath: ({ subjectId }) => `/withdrawals?search=${subjectId}`,
  },
  delivery: {
    icon: mdiPackageVariantClosed,
    tone: "warning",
    getPath: ({ subjectId }) => `/deliveries/${subjectId}`,
  },
  reviewer: { icon: mdiAccountOutline, tone: "neutral", getPath: () => "/team" },
  merchant: {
    icon: mdiKeyOutline,
    tone: "neutral",
    getPath: ({ subjectId }) => `/integrations/${subjectId}`,
  },
};

function ActionCell({ entry }) {
  const { t } = useTranslation();
  const { icon, tone } = SUBJECTS[entry.subjectType];
  return (
    <Group gap="sm" wrap="nowrap">
      <IconTile icon={icon} tone={tone} size={36} />
      <Text fw={700}>{t(`audit.actions.${entry.action}`)}</Text>
    </Group>
  );
}

function SubjectCell({ entry }) {
  const { t } = useTranslation();
  const { subjectType, subjectId, subjectName } = entry;
  const path = SUBJECTS[subjectType].getPath(entry);
  const reference = `${t(`audit.subjectTypes.${subjectType}`)} ${formatShortId(subjectId)}`;
  if (!path) return <Text c="dimmed">{reference}</Text>;
  return (
    <>
      <Anchor component={Link} to={path}>
        {subjectName ?? reference}
      </Anchor>
      {subjectName && (
        <Text size="sm" c="dimmed">
          {reference}
        </Text>
      )}
    </>
  );
}

export function useAuditColumns() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return [
    {
      key: "action",
      header: t("audit.columns.action"),
      render: (entry) => <ActionCell entry={entry} />,
    },
    {
      key: "subject",
      header: t("audit.columns.subject"),
      render: (entry) => <SubjectCell entry={entry} />,
    },
    {
      key: "member",
      header: t("audit.columns.member"),
      render: ({ reviewerName }) => reviewerName ?? t("audit.serverCommand"),
    },
    {
      key: "time",
      header: t("audit.columns.time"),
      align: "right",
      width: 120,
      render: ({ createdAt }) => (
        <>
          <Text fw={600}>{formatTime(createdAt)}</Text>
          <Text size="sm" c="dimmed">
            {formatDate(createdAt)}
          </Text>
        </>
      ),
    },
  ];
}
