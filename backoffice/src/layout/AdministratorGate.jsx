import { Outlet } from "react-router";
import { useSession } from "../context/SessionContext.jsx";
import { ForbiddenPage } from "./fallbacks.jsx";

export function AdministratorGate() {
  const { isAdministrator } = useSession();
  return isAdministrator ? <Outlet /> : <ForbiddenPage />;
}
