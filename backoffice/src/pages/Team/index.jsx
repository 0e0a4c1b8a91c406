import { Button, Group, Text, VisuallyHidden } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiPlus } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.jsx";
import { InitialsAvatar } from "../../components/InitialsAvatar.jsx";
import { Page } from "../../components/Page.jsx";
import { PagedTable } from "../../components/PagedTable.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { useSession } from "../../context/SessionContext.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { usePagedList } from "../../hooks/usePagedList.js";
import { InviteDialog } from "./InviteDialog.jsx";
import { MemberMenu } from "./MemberMenu.jsx";

const TONES_BY_STATUS = { active: "success", invited: "warning", disabled: "neutral" };

function MemberCell({ member }) {
  const { t } = useTranslation();
  const { reviewer } = useSession();
  return (
    <Group gap="sm" wrap="nowrap" py={4}>
      <InitialsAvatar
        name={member.fullName}
        size={40}
        color={member.status === "active" ? "brand" : "primary"}
      />
      <div style={{ overflowWrap: "anywhere" }}>
        <Group gap={8}>
          <Text fw={700}>{member.fullName}</Text>
          {member.id === reviewer.id && <StatusBadge>{t("team.you")}</StatusBadge>}
        </Group>
        <Text size="sm" c="dimmed">
          {member.email}
        </Text>
      </div>
    </Group>
  );
}

function useMemberColumns() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      key: "member",
      header: t("team.columns.member"),
      render: (member) => <MemberCell member={member} />,
    },
    { key: "role", header: t("team.columns.role"), render: ({ role }) => t(`team.roles.${role}`) },
    {
      key: "status",
      header: t("team.columns.status"),
      render: ({ status }) => (
        <StatusBadge tone={TONES_BY_STATUS[status]}>{t(`team.statuses.${status}`)}</StatusBadge>
      ),
    },
    {
      key: "lastSignIn",
      visibleFrom: "md",
      header: t("team.columns.lastSignIn"),
      render: ({ lastSignedInAt }) => (
        <Text c="dimmed">
          {lastSignedInAt ? formatDateTime(lastSignedInAt) : t("team.neverSignedIn")}
        </Text>
      ),
    },
    {
      key: "actions",
      header: <VisuallyHidden>{t("common.actions")}</VisuallyHidden>,
      align: "right",
      render: (member) => <MemberMenu member={member} />,
    },
  ];
}

export function TeamPage() {
  const { t } = useTranslation();
  const list = usePagedList("/admin/reviewers");
  const columns = useMemberColumns();
  const [isInviting, inviteDialog] = useDisclosure();

  return (
    <Page
      title={t("team.title")}
      subtitle={t("team.subtitle")}
      actions={
        <Button leftSection={<Icon path={mdiPlus} />} onClick={inviteDialog.open}>
          {t("team.invite.title")}
        </Button>
      }
    >
      <PagedTable list={list} label={t("team.title")} columns={columns} />
      {isInviting && <InviteDialog onClose={inviteDialog.close} />}
    </Page>
  );
}
