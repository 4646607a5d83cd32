import { readFileSync } from "node:fs";
import { join } from "node:path";

import expectedResults from "./fixtures/expected.json";
import { parseGpsLog, replayGpsLog } from "./gpsLog";

const HEADER = "timestamp_ms,lat,lng,accuracy_m,speed_mps,segment";

it.each(Object.entries(expectedResults))("puts %s in range", (fileName, { expected }) => {
  const rows = parseGpsLog(readFileSync(join(__dirname, "fixtures", fileName), "utf8"));

  const { figures } = replayGpsLog(rows);

  for (const [name, [minimum = NaN, maximum = NaN]] of Object.entries(expected)) {
    expect(figures[name as keyof typeof figures]).toBeGreaterThanOrEqual(minimum);
    expect(figures[name as keyof typeof figures]).toBeLessThanOrEqual(maximum);
  }
});

it("reads a log saved with a byte order mark and CRLF", () => {
  expect(parseGpsLog(`\uFEFF${HEADER}\r\n1000,37.5,127,,,0\r\n`)).toEqual([
    expect.objectContaining({ timeMs: 1000, accuracyM: null, speedMps: null }),
  ]);
});

it("names the row and column of a malformed cell", () => {
  expect(() => parseGpsLog(`${HEADER}\n1000,north,127,5,1,0`)).toThrow("row 1: lat");
});
