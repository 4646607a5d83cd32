import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import serveStatic from "serve-static";

const PREVIEW_DIRECTORY = "dev/preview/dist";
const SERVER_START_TIMEOUT_MS = 180_000;

interface RunningServer {
  url: string;
  stop(): Promise<unknown>;
}

async function startFileServer(directory: string): Promise<RunningServer> {
  const serveFile = serveStatic(directory);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => once(server.close(), "close"),
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function startApiServer(): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(
    "server/.venv/bin/python",
    ["-m", "dev.server", "--temporary", "--port", String(port)],
    { env: { ...process.env, PYTHONPATH: "server" }, stdio: ["ignore", "ignore", "inherit"] },
  );
  const exit = once(server, "exit");
  process.once("exit", () => server.kill());

  await Promise.race([
    expect(() => fetch(`${url}/health`)).toPass({ timeout: SERVER_START_TIMEOUT_MS }),
    exit.then(([exitCode]) => Promise.reject(new Error(`The server exited with ${exitCode}`))),
  ]);
  return { url, stop: () => (server.kill(), exit) };
}

async function exportPreview(): Promise<void> {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform=web", "--no-minify", "--output-dir=dist"],
    { cwd: "dev/preview", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
}

/** Starts the real server on a temporary, seeded database, and serves a fresh preview build. */
export default async function startServers(): Promise<() => Promise<unknown>> {
  // The server and the tests both read it.
  process.env.ADMIN_KEY = randomUUID();
  const [apiServer] = await Promise.all([startApiServer(), exportPreview()]);
  const previewServer = await startFileServer(PREVIEW_DIRECTORY);
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_PREVIEW_URL = previewServer.url;

  return () => Promise.all([apiServer.stop(), previewServer.stop()]);
}
