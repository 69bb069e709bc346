import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { normalizeEncoding } from "@exodus/bytes/encoding.js";

import { convertText } from "./convertText";
import { FileError } from "./errors";
import { formatOutput } from "./formatOutput";
import { type Format, FORMATS } from "./formats";
import { readInput } from "./readInput";

const USAGE = `Usage: npm run -s convert -- FILE [OPTION...]

Prints the snippets in FILE as a backup to paste into the app.

  --block          Print a block that survives mail, instead of JSON
  --encoding NAME  For a file with no byte-order mark (default: utf-8)
  --format NAME    ${FORMATS.join(", ")}`;

interface Options {
  path: string;
  encoding: string;
  format: Format | undefined;
  isBlock: boolean;
}

/** Exits with status 2 on a usage error, and with 0 after printing the help. */
const parseOptions = (): Options => {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        block: { type: "boolean", default: false },
        encoding: { type: "string", default: "utf-8" },
        format: { type: "string" },
        help: { type: "boolean", short: "h" },
      },
    });
    if (values.help) {
      console.log(USAGE);
      process.exit(0);
    }
    const { block: isBlock, encoding } = values;
    const format = FORMATS.find((name) => name === values.format);
    if (positionals.length !== 1) throw new Error("Expected one FILE.");
    if (format !== values.format) {
      throw new Error(`Unknown format "${values.format}".`);
    }
    if ((normalizeEncoding(encoding) ?? "replacement") === "replacement") {
      throw new Error(`Unknown encoding "${encoding}".`);
    }
    return { path: positionals[0], encoding, format, isBlock };
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(2);
  }
};

const convertFile = async ({
  path,
  encoding,
  format,
  isBlock,
}: Options): Promise<void> => {
  // npm runs a script in the project's root, and passes the caller's directory.
  const text = await readInput(
    resolve(process.env.INIT_CWD ?? "", path),
    encoding,
  );
  const { macros, skipped, notes, summary } = convertText(text, format);
  if (macros.length > 0) console.log(formatOutput(macros, isBlock));
  for (const line of skipped) console.error(`Skipped ${line}`);
  for (const line of notes) console.error(`Note: ${line}`);
  console.error(summary);
  if (macros.length === 0) {
    throw new FileError("The file has no snippet that can be converted.");
  }
};

const options = parseOptions();
convertFile(options).catch((error: unknown) => {
  if (!(error instanceof FileError)) throw error;
  console.error(`${options.path}: ${error.message}`);
  process.exitCode = 1;
});
