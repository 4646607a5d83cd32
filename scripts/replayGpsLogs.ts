import { readFileSync } from "node:fs";

import { parseGpsLog, replayGpsLog } from "./gps/gpsLog";

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error("Usage: npm run --silent gps:replay -- FILE...");
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    const { figures } = replayGpsLog(parseGpsLog(readFileSync(path, "utf8")));
    console.log(JSON.stringify({ file: path, ...figures }));
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
