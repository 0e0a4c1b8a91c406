import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastHost } from "../components/ToastHost.js";
import { ConfirmProvider } from "./ConfirmContext.js";
import { SheetQueueProvider } from "./SheetQueueContext.js";
import { SupportProvider } from "./SupportContext.js";
import { WindowInsetsContext } from "./WindowInsetsContext.js";

/** Provides everything that is drawn over the screens: sheets, dialogs and toasts. */
export function OverlayProvider({ children }) {
  const windowInsets = useSafeAreaInsets();

  return (
    <WindowInsetsContext value={windowInsets}>
      <SheetQueueProvider>
        <ConfirmProvider>
          <SupportProvider>{children}</SupportProvider>
        </ConfirmProvider>
      </SheetQueueProvider>
      <ToastHost />
    </WindowInsetsContext>
  );
}
