import path from "node:path";
import concurrently from "concurrently";

const SUPPORT_EMAIL = "support@kolikry.example";

function createExpoCommand({ name, host, port, apiUrl }) {
  return {
    name,
    command: `expo start --port ${port}`,
    cwd: path.join(import.meta.dirname, name),
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_SUPPORT_EMAIL: SUPPORT_EMAIL,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };
}

/** Starts Vite and both Metro servers on `ports`. Returns a function that stops them. */
export function startBundlers({ ports, lanHost, localApiUrl, lanApiUrl }) {
  const { commands, result } = concurrently([
    {
      name: "backoffice",
      command: `vite --port ${ports.backoffice} --strictPort --logLevel warn`,
      cwd: path.join(import.meta.dirname, "../backoffice"),
      env: { API_URL: localApiUrl },
    },
    createExpoCommand({ name: "phone", host: lanHost, port: ports.phone, apiUrl: lanApiUrl }),
    createExpoCommand({
      name: "preview",
      host: "localhost",
      port: ports.preview,
      apiUrl: localApiUrl,
    }),
  ]);
  const completion = Promise.allSettled([result]);
  return async function stopBundlers() {
    commands.forEach((command) => command.kill());
    await completion;
  };
}
