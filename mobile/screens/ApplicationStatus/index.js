import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Header } from "../../components/Header.js";
import { IconButton } from "../../components/IconButton.js";
import { Screen } from "../../components/Screen.js";
import { ROUTES } from "../../constants/routes.js";
import { useContactSupport } from "../../context/SupportContext.js";
import { useCourier } from "../../hooks/useCourier.js";
import { describeError } from "../../utils/describeError.js";
import { showToast } from "../../utils/toast.js";
import { RejectedStatus } from "./components/RejectedStatus.js";
import { ReviewStatus } from "./components/ReviewStatus.js";
import { SuspendedStatus } from "./components/SuspendedStatus.js";

const STATUS_VIEWS = {
  pending: { Content: ReviewStatus, buttonVariant: "dark" },
  approved: { Content: ReviewStatus, buttonVariant: "primary" },
  rejected: { Content: RejectedStatus, buttonVariant: "primary" },
  suspended: { Content: SuspendedStatus, buttonVariant: "dark" },
};

export function ApplicationStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const { data: courier, refetch } = useCourier();
  const { Content, buttonVariant } = STATUS_VIEWS[courier.status];
  const isRejected = courier.status === "rejected";
  const isAboveTabs = navigation.getState().routes[0].name === ROUTES.tabs;

  const openHome = () => navigation.popTo(ROUTES.tabs, { screen: ROUTES.home });
  const openApplication = () => navigation.navigate(ROUTES.application);

  async function refreshStatus() {
    const { error } = await refetch();
    if (error) showToast(describeError(error, t), "danger");
  }

  return (
    <Screen
      onRefresh={refreshStatus}
      header={
        <Header
          title={t("applicationStatus.title")}
          onBack={isAboveTabs ? navigation.goBack : undefined}
          trailing={
            isRejected &&
            !isAboveTabs && (
              <IconButton
                icon="close"
                label={t("common.close")}
                variant="onDark"
                onPress={openHome}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t(`applicationStatus.${courier.status}.action`)}
          variant={buttonVariant}
          onPress={isRejected ? openApplication : openHome}
        />
      }
    >
      <Content courier={courier} />
      <Button
        label={t("common.contactSupport")}
        variant="text"
        style={styles.supportButton}
        onPress={() => contactSupport({ subject: t("applicationStatus.title") })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  supportButton: { marginTop: "auto" },
});
