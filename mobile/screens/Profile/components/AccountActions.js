import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { ListRow } from "../../../components/ListRow.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { COLORS } from "../../../constants/theme.js";
import { useContactSupport } from "../../../context/SupportContext.js";
import { useAppVersion } from "../../../hooks/useAppVersion.js";
import { useDeletionPrompt } from "../hooks/useDeletionPrompt.js";
import { useSignOutPrompt } from "../hooks/useSignOutPrompt.js";
import { LanguageSheet } from "./LanguageSheet.js";

function RequestRow({ isPending, ...rowProps }) {
  return (
    <ListRow
      disabled={isPending}
      aria-busy={isPending}
      trailing={isPending && <ActivityIndicator color={COLORS.brand} />}
      {...rowProps}
    />
  );
}

export function AccountActions() {
  const { t } = useTranslation();
  const appVersion = useAppVersion();
  const contactSupport = useContactSupport();
  const { promptSignOut, isSigningOut } = useSignOutPrompt();
  const { promptDeletion, isDeleting } = useDeletionPrompt();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="email-outline"
          title={t("profile.support")}
          hasChevron
          onPress={() => contactSupport()}
        />
        <ListRow
          icon="translate"
          title={t("common.language")}
          trailing={
            <AppText variant="secondary" color={COLORS.textMuted}>
              {t("common.languageName")}
            </AppText>
          }
          hasChevron
          onPress={() => setIsChoosingLanguage(true)}
        />
        <RequestRow
          icon="logout"
          title={t("profile.signOut.action")}
          isPending={isSigningOut}
          onPress={promptSignOut}
        />
        <RequestRow
          icon="trash-can-outline"
          tone="danger"
          title={t("profile.deletion.action")}
          titleColor={COLORS.dangerText}
          isPending={isDeleting}
          onPress={promptDeletion}
        />
      </RowGroup>
      <AppText variant="caption" color={COLORS.textMuted} align="center">
        {t("profile.version", { version: appVersion })}
      </AppText>
      <LanguageSheet isVisible={isChoosingLanguage} onClose={() => setIsChoosingLanguage(false)} />
    </>
  );
}
