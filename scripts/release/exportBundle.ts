import { readFileSync, statSync } from "node:fs";

import { runExpo } from "./runExpo";

export interface Bundle {
  sizeBytes: number;
  /** The path of every module in the bundle, from the project's root, with a leading slash. */
  sourcePaths: string[];
}

/** Exports the release bundle as Hermes bytecode. */
export function exportBundle(platform: "android" | "ios"): Bundle {
  const outputDirectory = `build/bundles/${platform}`;
  runExpo("export", `--platform=${platform}`, "--source-maps", `--output-dir=${outputDirectory}`);

  const metadata = JSON.parse(readFileSync(`${outputDirectory}/metadata.json`, "utf8"));
  const bundlePath = `${outputDirectory}/${metadata.fileMetadata[platform].bundle}`;
  return {
    sizeBytes: statSync(bundlePath).size,
    sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources,
  };
}
