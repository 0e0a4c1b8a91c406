import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

// React changes less often than the app, so its chunk stays cached across releases.
const REACT_CHUNK = { name: "react", test: /node_modules.(react|react-dom|react-router)[\\/]/ };

const apiUrl = process.env.API_URL ?? "http://127.0.0.1:3000";

export default defineConfig({
  base: "/backoffice/",
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: [REACT_CHUNK] } } } },
  // The object form keeps the Host header, which the server compares with Origin.
  server: { proxy: { "/admin": { target: apiUrl }, "/merchant": { target: apiUrl } } },
});
