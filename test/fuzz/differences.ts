import { RECORD_KEYS } from "@/schema/records";

import type { Response, StoreWrite } from "../replay/protocol";

const NUMBER_TOLERANCE = 1e-6;

interface Difference {
  path: string;
  expected: unknown;
  actual: unknown;
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** A missing property equals null, because native encoders omit null values. */
const findDifference = (
  expected: unknown = null,
  actual: unknown = null,
): Difference | null => {
  if (expected === actual) return null;
  if (
    typeof expected === "number" &&
    typeof actual === "number" &&
    Math.abs(expected - actual) <= NUMBER_TOLERANCE
  ) {
    return null;
  }
  if (
    !isContainer(expected) ||
    !isContainer(actual) ||
    Array.isArray(expected) !== Array.isArray(actual)
  ) {
    return { path: "", expected, actual };
  }
  const names = Object.keys(expected);
  for (const name of Object.keys(actual))
    if (!(name in expected)) names.push(name);
  if (Array.isArray(expected)) names.push("length");
  for (const name of names) {
    const difference = findDifference(expected[name], actual[name]);
    if (difference !== null)
      return { ...difference, path: `.${name}${difference.path}` };
  }
  return null;
};

/** A copy of corrupt text is not JSON, and must be exact. */
const parseWrite = (write: StoreWrite) =>
  write.key.startsWith(RECORD_KEYS.corruptCopyPrefix)
    ? write
    : { ...write, value: JSON.parse(write.value ?? "null") };

const parseWrites = (response: Response) => ({
  ...response,
  writes: response.writes.map(parseWrite),
});

/** Throws on the first differing value. Stored values compare as parsed JSON. */
export const assertSameResponse = (expected: Response, actual: Response) => {
  const difference = findDifference(parseWrites(expected), parseWrites(actual));
  if (difference === null) return;
  throw new Error(
    `response${difference.path} is ${JSON.stringify(difference.actual)}, expected ${JSON.stringify(difference.expected)}`,
  );
};
