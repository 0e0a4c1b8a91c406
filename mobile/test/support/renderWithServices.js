import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesProvider } from "../../context/ServicesContext.js";
import { renderRoot } from "./renderRoot.js";

/** Renders `element` without navigation. Takes the options of `startServices`. */
export function renderWithServices(element, options) {
  return renderRoot(
    (services) => (
      <ServicesProvider services={services}>
        <SafeAreaProvider>{element}</SafeAreaProvider>
      </ServicesProvider>
    ),
    options,
  );
}
