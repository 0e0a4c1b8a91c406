import { ActionIcon, Menu } from "@mantine/core";
import { mdiDotsHorizontal, mdiHistory } from "@mdi/js";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Icon } from "../../components/Icon.jsx";
import { Notice } from "../../components/Notice.jsx";
import { RequestDialog } from "../../components/RequestDialog.jsx";
import { MEMBER_ACTIONS } from "./memberActions.js";

function MemberActionDialog({ member, action, onClose }) {
  const { t, i18n } = useTranslation();
  return (
    <RequestDialog
      keyPrefix={`team.actions.${action.name}`}
      textValues={member}
      isDanger={action.isDanger}
      sendRequest={() => action.sendRequest(member.id, i18n.language)}
      onClose={onClose}
    >
      {action.name === "disable" && member.claimedWithdrawalCount > 0 && (
        <Notice tone="warning">
          {t("team.claimWarning", { count: member.claimedWithdrawalCount })}
        </Notice>
      )}
    </RequestDialog>
  );
}

export function MemberMenu({ member }) {
  const { t } = useTranslation();
  const triggerRef = useRef(null);
  const [selectedAction, setSelectedAction] = useState(null);

  function selectAction(action) {
    triggerRef.current.focus(); // The dialog returns the focus here, since the menu item unmounts.
    setSelectedAction(action);
  }

  return (
    <>
      <Menu position="bottom-end" returnFocus={!selectedAction}>
        <Menu.Target ref={triggerRef}>
          <ActionIcon size={40} aria-label={t("team.actionsFor", { name: member.fullName })}>
            <Icon path={mdiDotsHorizontal} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            component={Link}
            to={`/audit-log?reviewerId=${member.id}`}
            leftSection={<Icon path={mdiHistory} size={18} />}
          >
            {t("team.viewActivity")}
          </Menu.Item>
          {MEMBER_ACTIONS.filter((action) => action.isAvailable(member)).map((action) => (
            <Menu.Item
              key={action.name}
              color={action.isDanger ? "danger" : undefined}
              leftSection={<Icon path={action.icon} size={18} />}
              onClick={() => selectAction(action)}
            >
              {t(`team.actions.${action.name}.label`)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      {selectedAction && (
        <MemberActionDialog
          member={member}
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </>
  );
}
