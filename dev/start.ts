// `npm run dev`: starts the server, Metro for the development build, and the browser preview.
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import concurrently from "concurrently";

const PYTHON = "server/.venv/bin/python";
const LOOPBACK_ADDRESS = "127.0.0.1";
/** This computer's LAN address. Setting it opens the server and Metro to phones on that network. */
const lanAddress = process.env.HAIRPIN_LAN_ADDRESS;

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(500);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON)) {
    console.error(
      "The server's packages are not installed. Run:\n" +
        "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
    process.exit(1);
  }
  const host = lanAddress ?? LOOPBACK_ADDRESS;
  const serverPort = process.env.HAIRPIN_SERVER_PORT ?? "8000";
  const metroPort = process.env.HAIRPIN_METRO_PORT ?? "8081";
  const previewPort = process.env.HAIRPIN_PREVIEW_PORT ?? "8090";
  const apiUrl = `http://${host}:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const expoEnvironment = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
  };

  const { result } = concurrently(
    [
      {
        name: "server",
        command: `${PYTHON} -m dev.server --host ${host} --port ${serverPort}`,
        env: { PYTHONPATH: "server", PYTHONUNBUFFERED: "1" },
      },
      {
        name: "metro",
        command: `expo start --dev-client --port ${metroPort} ${lanAddress ? "--lan" : "--localhost"}`,
        env: { ...expoEnvironment, HAIRPIN_API_URL: apiUrl },
      },
      {
        name: "preview",
        command: `expo start --web --localhost --port ${previewPort}`,
        cwd: "dev/preview",
        env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { prefix: "name", padPrefix: true, killOthersOn: ["failure", "success"] },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await Promise.all([waitForResponse(`${apiUrl}/health`), waitForResponse(previewUrl)]);
  console.log(`
  Hairpin is running. Ctrl-C stops it.

  Preview      ${previewUrl}
  Server       ${apiUrl}
  Metro        http://${lanAddress ?? "localhost"}:${metroPort}
  Test logins  dev/README.md
`);
}

void startDevelopment();
