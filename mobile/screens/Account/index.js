import { useTranslation } from "react-i18next";
import { Header } from "../../components/Header.js";
import { Screen } from "../../components/Screen.js";
import { useCourier } from "../../hooks/useCourier.js";
import { AccountActions } from "../Profile/components/AccountActions.js";
import { CourierIdentity } from "../Profile/components/CourierIdentity.js";

/** The part of the profile that applies before an application has been submitted. */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const courier = useCourier().data;

  return (
    <Screen
      header={
        <Header title={t("profile.account")} onBack={navigation.goBack}>
          <CourierIdentity courier={courier} />
        </Header>
      }
    >
      <AccountActions />
    </Screen>
  );
}
