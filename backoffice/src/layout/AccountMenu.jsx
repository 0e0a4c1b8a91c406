import { LOCALES } from "@kolikry/domain";
import { Box, Menu, Text, UnstyledButton } from "@mantine/core";
import { mdiLogout, mdiTranslate, mdiUnfoldMoreHorizontal } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Icon } from "../components/Icon.jsx";
import { InitialsAvatar } from "../components/InitialsAvatar.jsx";
import { useSession } from "../context/SessionContext.jsx";
import { useSignOut } from "../hooks/useSignOut.js";
import classes from "./Sidebar.module.css";

export function AccountMenu() {
  const { t, i18n } = useTranslation();
  const { reviewer } = useSession();
  const signOut = useSignOut();
  const otherLanguage = LOCALES.find((language) => language !== i18n.language);

  return (
    <Menu position="top-start" width={204}>
      <Menu.Target>
        <UnstyledButton
          className={classes.account}
          aria-label={t("layout.account", { name: reviewer.fullName })}
        >
          <InitialsAvatar name={reviewer.fullName} />
          <Box flex={1} miw={0} className={classes.wideOnly}>
            <Text size="sm" fw={700} c="white" truncate>
              {reviewer.fullName}
            </Text>
            <Text size="xs">{t(`team.roles.${reviewer.role}`)}</Text>
          </Box>
          <Box lh={0} className={classes.wideOnly}>
            <Icon path={mdiUnfoldMoreHorizontal} size={18} />
          </Box>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          lang={otherLanguage}
          leftSection={<Icon path={mdiTranslate} size={18} />}
          onClick={() => i18n.changeLanguage(otherLanguage)}
        >
          {t("common.languageName", { lng: otherLanguage })}
        </Menu.Item>
        <Menu.Item
          leftSection={<Icon path={mdiLogout} size={18} />}
          onClick={() => signOut.mutate()}
        >
          {t("session.signOut")}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
