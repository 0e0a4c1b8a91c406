import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { I18nextProvider } from "react-i18next";

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryCache.queryClient}>
        <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}
