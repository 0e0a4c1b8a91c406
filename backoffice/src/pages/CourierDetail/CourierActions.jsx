import { isRemainderBelowMinimum, VERIFIED_STATUSES } from "@kolikry/domain";
import { Button } from "@mantine/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useSession } from "../../context/SessionContext.jsx";
import {
  ClosingWithdrawalDialog,
  PhoneDialog,
  ReinstateDialog,
  SuspendDialog,
} from "./dialogs.jsx";
import { LicenceAndVehicleDialog } from "./LicenceAndVehicleDialog.jsx";

function listActions({ status, wallet, openWithdrawal }, isAdministrator) {
  const isClosable = isRemainderBelowMinimum(wallet.balanceGnf) && !openWithdrawal;
  return [
    { name: "closing", Dialog: ClosingWithdrawalDialog, isAvailable: isClosable },
    { name: "phone", Dialog: PhoneDialog, isAvailable: isAdministrator },
    {
      name: "update",
      Dialog: LicenceAndVehicleDialog,
      isAvailable: VERIFIED_STATUSES.includes(status),
    },
    { name: "suspend", Dialog: SuspendDialog, isAvailable: status === "approved", color: "danger" },
    {
      name: "reinstate",
      Dialog: ReinstateDialog,
      isAvailable: status === "suspended",
      variant: "filled",
    },
  ];
}

export function CourierActions({ courier }) {
  const { t } = useTranslation();
  const { isAdministrator } = useSession();
  const [openAction, setOpenAction] = useState(null);
  const actions = listActions(courier, isAdministrator).filter(({ isAvailable }) => isAvailable);
  return (
    <>
      {actions.map((action) => (
        <Button
          key={action.name}
          px="md"
          variant={action.variant ?? "default"}
          color={action.color}
          onClick={() => setOpenAction(action)}
        >
          {t(`couriers.${action.name}.action`)}
        </Button>
      ))}
      {courier.status === "pending" && (
        <Button component={Link} to={`/applications/${courier.id}`}>
          {t("couriers.review")}
        </Button>
      )}
      {openAction && <openAction.Dialog courier={courier} onClose={() => setOpenAction(null)} />}
    </>
  );
}
