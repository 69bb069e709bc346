// Builds both Hermes bundles and checks the sources in their source maps.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { assertReleaseSources } from "./bundleSources";
import { PLATFORMS, runExpoOffline } from "./expoCli";
import { PROJECT_ROOT } from "./tools";

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, "build/bundles");

const readOutputJson = <Content>(path: string): Content =>
  JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));

runExpoOffline([
  "export",
  "--source-maps",
  ...["--output-dir", OUTPUT_DIRECTORY],
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
]);

const { fileMetadata } = readOutputJson<ExportMetadata>("metadata.json");
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  if (!bundle.endsWith(".hbc"))
    throw new Error(`${bundle} is not Hermes bytecode`);
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assertReleaseSources(sources);
  console.log(
    `${platform}: ${sources.length} sources, none from dev/ or test/`,
  );
}
