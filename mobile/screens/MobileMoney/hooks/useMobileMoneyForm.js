import { parsePhoneNumber } from "@kolikry/domain";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useCourier } from "../../../hooks/useCourier.js";
import { useUpdateCourier } from "../../../hooks/useUpdateCourier.js";
import { getMobileMoneyDefaults } from "../../../utils/mobileMoneyForm.js";
import { showToast } from "../../../utils/toast.js";

export function useMobileMoneyForm() {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.mobileMoney" });
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const courier = useCourier().data;
  const { mutate: updateCourier, isPending, isSuccess, error } = useUpdateCourier();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getMobileMoneyDefaults(courier),
  });

  usePreventRemove(formState.isDirty && !isSuccess, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      icon: "pencil-off-outline",
      tone: "danger",
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Runs after the render in which `usePreventRemove` has stopped blocking.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const saveAccount = handleSubmit(({ momoOperator, momoNumber }) => {
    Keyboard.dismiss();
    updateCourier(
      { momoOperator, momoNumber: parsePhoneNumber(momoNumber) },
      { onSuccess: () => showToast(t("saved")) },
    );
  });

  return { control, saveAccount, isSaving: isPending, error };
}
