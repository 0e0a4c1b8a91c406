import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "./api/queryClient.js";
import { ROUTES } from "./routes.jsx";
import { resolveCssVariables, theme } from "./theme/index.js";

const router = createBrowserRouter(ROUTES, { basename: import.meta.env.BASE_URL });

export function App() {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
    >
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
      <Notifications position="bottom-left" limit={3} containerWidth={380} />
    </MantineProvider>
  );
}
