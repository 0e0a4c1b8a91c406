import { createContext, use } from "react";

const SessionContext = createContext(null);

export function SessionProvider({ session, children }) {
  const isAdministrator = session.reviewer.role === "administrator";
  return <SessionContext value={{ ...session, isAdministrator }}>{children}</SessionContext>;
}

/** Returns `{reviewer, isAdministrator, isExpired}`. */
export function useSession() {
  return use(SessionContext);
}
