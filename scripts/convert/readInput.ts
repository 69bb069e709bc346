import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";

import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { unzipSync } from "fflate";

import { FileError } from "./errors";

const MAX_FILE_BYTES = 5_000_000;
const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1");

const assertWithinSizeLimit = (byteCount: number): void => {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileError(
      `The file is too large: the limit is ${MAX_FILE_BYTES / 1e6} MB, unzipped.`,
    );
  }
};

/** Reads at most one byte over the limit, so a pipe or a huge file is safe. */
const readBytes = async (path: string): Promise<Buffer> => {
  const bytes = await buffer(
    createReadStream(path, { end: MAX_FILE_BYTES }),
  ).catch((error: Error) => {
    throw new FileError(`Can't read the file. ${error.message}`);
  });
  assertWithinSizeLimit(bytes.length);
  return bytes;
};

/** Returns the dictionary.txt of a zip file that Gboard exported. */
const extractDictionary = (archive: Uint8Array): Uint8Array => {
  let byteCount = 0;
  let dictionaries: Uint8Array[];
  try {
    dictionaries = Object.values(
      unzipSync(archive, {
        filter: ({ name, originalSize }) => {
          if (!/(?:^|\/)dictionary\.txt$/i.test(name)) return false;
          byteCount += originalSize;
          return byteCount <= MAX_FILE_BYTES;
        },
      }),
    );
  } catch {
    throw new FileError("The zip file is damaged. Export it again.");
  }
  assertWithinSizeLimit(byteCount);
  if (dictionaries.length !== 1) {
    throw new FileError(
      "Expected a Gboard zip file with one dictionary.txt. Unzip any other archive, and save a workbook as CSV first.",
    );
  }
  return dictionaries[0];
};

/** A byte-order mark takes precedence over `encoding`. */
export const readInput = async (
  path: string,
  encoding: string,
): Promise<string> => {
  const bytes = await readBytes(path);
  const isZip = bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  return legacyHookDecode(isZip ? extractDictionary(bytes) : bytes, encoding);
};
