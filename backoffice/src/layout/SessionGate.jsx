import { Center, Loader } from "@mantine/core";
import { Outlet } from "react-router";
import { QueryState } from "../components/QueryState.jsx";
import { SessionProvider } from "../context/SessionContext.jsx";
import { useSessionQuery } from "../hooks/useSessionQuery.js";
import { SignInPage } from "../pages/SignIn/index.jsx";
import { SessionExpiredDialog } from "./SessionExpiredDialog.jsx";

/** Asks for a sign-in at the requested URL, so that a link from a mail opens its page afterwards. */
export function SessionGate() {
  const query = useSessionQuery();
  const session = query.data;
  if (!session) {
    return (
      <Center component="main" mih="100dvh">
        <QueryState query={query} skeleton={<Loader />} />
      </Center>
    );
  }
  if (!session.reviewer) return <SignInPage />;
  return (
    <SessionProvider key={session.reviewer.id} session={session}>
      <Outlet />
      {session.isExpired && <SessionExpiredDialog />}
    </SessionProvider>
  );
}
