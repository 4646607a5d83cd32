// Writes server/openapi.json, then the app's types and limits from it.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import openapiTypescript, { astToString } from "openapi-typescript";

const OUTPUT_DIRECTORY = "src/api/generated";
const HEADER = "// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n";

async function generateApi(): Promise<void> {
  execFileSync(".venv/bin/python", ["-m", "hairpin.export_openapi"], {
    cwd: "server",
    stdio: "inherit",
  });
  const document = JSON.parse(readFileSync("server/openapi.json", "utf8"));
  const types = astToString(await openapiTypescript(document, { defaultNonNullable: false }));
  const limits = `export const LIMITS = ${JSON.stringify(document["x-limits"], null, 2)} as const;\n`;

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(`${OUTPUT_DIRECTORY}/schema.ts`, HEADER + types);
  writeFileSync(`${OUTPUT_DIRECTORY}/limits.ts`, HEADER + limits);
}

void generateApi();
