import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// Libraries change less often than the app, so their chunks stay cached across releases.
const LIBRARY_CHUNKS = [
  { name: "react", test: /node_modules.(react|react-dom|react-router)[\\/]/ },
  { name: "mantine", test: /node_modules.@mantine.core[\\/].*\.mjs$/ },
];

const apiUrl = process.env.API_URL ?? "http://127.0.0.1:3000";

export default defineConfig({
  base: "/backoffice/",
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } } },
  // The object form keeps the Host header, which the server compares with Origin.
  server: { proxy: { "/admin": { target: apiUrl }, "/merchant": { target: apiUrl } } },
});
