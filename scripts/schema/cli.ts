import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { parseArgs } from "node:util";

import { PROJECT_ROOT } from "../native/tools";
import { generateSources, listSchemaFiles } from "./generate";
import { SchemaError } from "./model";
import { readSchema } from "./readSchema";

const isStale = (path: string, text: string): boolean =>
  !existsSync(path) || readFileSync(path, "utf8") !== text;

const runGenerator = (isCheck: boolean): void => {
  const schema = readSchema(listSchemaFiles(), createRequire(__filename));
  for (const [name, text] of Object.entries(generateSources(schema))) {
    const path = join(PROJECT_ROOT, name);
    if (!isStale(path, text)) continue;
    if (isCheck) {
      console.error(`${name} is stale. Run \`npm run schema:generate\`.`);
      process.exitCode = 1;
    } else {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, text);
      console.log(`Wrote ${name}`);
    }
  }
};

const { values } = parseArgs({ options: { check: { type: "boolean" } } });
try {
  runGenerator(values.check === true);
} catch (error) {
  if (!(error instanceof SchemaError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
