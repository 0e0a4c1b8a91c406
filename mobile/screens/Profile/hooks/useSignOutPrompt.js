import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useSignOut } from "../../../hooks/useSignOut.js";
import { useRetriableRequest } from "./useRetriableRequest.js";

export function useSignOutPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.signOut" });
  const confirm = useConfirm();
  const mutation = useSignOut();
  const signOut = useRetriableRequest(mutation, t("failed"));

  async function promptSignOut() {
    const isConfirmed = await confirm({
      icon: "logout",
      title: t("title"),
      message: t("message"),
      confirmLabel: t("confirm"),
    });
    if (isConfirmed) await signOut();
  }

  return { promptSignOut, isSigningOut: mutation.isPending };
}
