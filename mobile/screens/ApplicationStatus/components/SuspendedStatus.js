import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow.js";
import { Notice } from "../../../components/Notice.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { StatusMessage } from "../../../components/StatusMessage.js";
import { ROUTES } from "../../../constants/routes.js";

export function SuspendedStatus({ courier }) {
  const { t } = useTranslation(undefined, { keyPrefix: "applicationStatus" });
  const navigation = useNavigation();

  return (
    <>
      <StatusMessage
        icon="pause-circle-outline"
        tone="danger"
        title={t("suspended.title")}
        message={t("suspended.message")}
      />
      <Notice icon="message-text" title={t("teamMessage")} message={courier.suspensionReason} />
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          tone="success"
          title={t("suspended.walletTitle")}
          subtitle={t("suspended.walletDetail")}
          hasChevron
          onPress={() => navigation.popTo(ROUTES.tabs, { screen: ROUTES.wallet })}
        />
      </RowGroup>
    </>
  );
}
