import { useTranslation } from "react-i18next";
import { Header } from "../../components/Header.js";
import { Screen } from "../../components/Screen.js";
import { useCourier } from "../../hooks/useCourier.js";
import { AccountActions } from "./components/AccountActions.js";
import { CourierIdentity } from "./components/CourierIdentity.js";
import { ProfileSections } from "./components/ProfileSections.js";

export function ProfileScreen() {
  const { t } = useTranslation();
  const courier = useCourier().data;

  return (
    <Screen
      header={
        <Header title={t("common.tabs.profile")}>
          <CourierIdentity courier={courier} />
        </Header>
      }
    >
      <ProfileSections courier={courier} />
      <AccountActions />
    </Screen>
  );
}
