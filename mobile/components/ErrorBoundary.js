import { StatusBar } from "expo-status-bar";
import { Component } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { useRestartApp } from "../hooks/useRestartApp.js";
import { EmptyState } from "./EmptyState.js";

function CrashMessage() {
  const { t } = useTranslation();
  const restartApp = useRestartApp();

  return (
    <>
      <StatusBar style="dark" />
      <EmptyState
        icon="restart-alert"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        actionLabel={t("common.crash.restart")}
        onAction={restartApp}
        style={styles.message}
      />
    </>
  );
}

/** Replaces `children` with a restart button after a rendering error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <CrashMessage /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  message: { padding: SPACING.xxl, backgroundColor: COLORS.background },
});
