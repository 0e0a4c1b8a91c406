import { Group, Stack, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { LanguageSwitch } from "../components/LanguageSwitch.jsx";
import { Logo } from "../components/Logo.jsx";
import classes from "./PublicLayout.module.css";

/** The frame of the pages that need no session. */
export function PublicLayout({ children }) {
  const { t } = useTranslation();
  return (
    <div className={classes.layout}>
      <header className={classes.brandPanel}>
        <Logo />
        <div>
          <Text className={classes.headline}>{t("session.headline")}</Text>
          <Text className={classes.tagline}>{t("session.tagline")}</Text>
        </div>
      </header>
      <main className={classes.content}>
        <Group justify="end">
          <LanguageSwitch />
        </Group>
        <Stack gap="lg" className={classes.card}>
          {children}
        </Stack>
      </main>
    </div>
  );
}
