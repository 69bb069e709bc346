// JSON.parse reports no error position on Hermes, and cannot stop at the end of
// a value that other text follows.

const MAX_DEPTH = 32;

/** Whitespace, which includes no-break spaces and the reply marks of mail. */
const WHITESPACE_PATTERN = /[^\S\r\n]*(?:[\r\n][\s>]*)?/y;
const LITERAL_PATTERN =
  /true|false|null|-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?/y;
const UNESCAPED_PATTERN = /[^"\\\x00-\x1f]*/y;
const ESCAPE_PATTERN = /\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4})/y;

/** `message` is a sentence for the user; `index` is the offset in the text. */
export class JsonSyntaxError extends Error {
  constructor(
    message: string,
    readonly index: number,
  ) {
    super(message);
  }
}

export interface ParsedJson {
  value: unknown;
  /** The index after the value's last character. */
  end: number;
}

interface Cursor {
  readonly text: string;
  index: number;
}

/** Consumes and returns the match of the sticky `pattern`, or returns "". */
const readPattern = (cursor: Cursor, pattern: RegExp): string => {
  pattern.lastIndex = cursor.index;
  const match = pattern.exec(cursor.text)?.[0] ?? "";
  cursor.index += match.length;
  return match;
};

/** Skips whitespace and returns the next character without consuming it. */
const peekCharacter = (cursor: Cursor): string => {
  readPattern(cursor, WHITESPACE_PATTERN);
  return cursor.text.charAt(cursor.index);
};

const acceptCharacter = (cursor: Cursor, character: string): boolean => {
  if (peekCharacter(cursor) !== character) return false;
  cursor.index += 1;
  return true;
};

const createTokenError = (cursor: Cursor, expected: string): JsonSyntaxError =>
  new JsonSyntaxError(
    /['‘’“”„«»]/.test(peekCharacter(cursor))
      ? 'Use straight double quotes (") here.'
      : `Expected ${expected}.`,
    cursor.index,
  );

const STRING_ERRORS: Record<string, string> = {
  "\\": "Write a backslash as \\\\.",
  "\t": "Write a tab as \\t.",
  "\n": "The line ends inside quotes. Close them, or write a line break as \\n.",
};

const parseString = (cursor: Cursor): string => {
  const start = cursor.index;
  cursor.index += 1;
  do {
    readPattern(cursor, UNESCAPED_PATTERN);
  } while (readPattern(cursor, ESCAPE_PATTERN) !== "");

  const character = cursor.text.charAt(cursor.index);
  if (character !== '"') {
    throw new JsonSyntaxError(
      STRING_ERRORS[character] ?? "Remove the invisible character.",
      cursor.index,
    );
  }
  cursor.index += 1;
  return JSON.parse(cursor.text.slice(start, cursor.index));
};

/** Parses comma-separated elements, from the opening bracket to `closer`. */
const parseElements = (
  cursor: Cursor,
  closer: string,
  parseElement: () => void,
): void => {
  cursor.index += 1;
  if (acceptCharacter(cursor, closer)) return;
  parseElement();
  while (acceptCharacter(cursor, ",")) {
    const commaIndex = cursor.index - 1;
    if (peekCharacter(cursor) === closer) {
      throw new JsonSyntaxError(
        `Remove the comma before ${closer}.`,
        commaIndex,
      );
    }
    parseElement();
  }
  if (!acceptCharacter(cursor, closer)) {
    throw createTokenError(cursor, `a comma or ${closer}`);
  }
};

const parseArray = (cursor: Cursor, depth: number): unknown[] => {
  const values: unknown[] = [];
  parseElements(cursor, "]", () => values.push(parseValue(cursor, depth + 1)));
  return values;
};

const parseObject = (cursor: Cursor, depth: number): object => {
  const members = new Map<string, unknown>();
  parseElements(cursor, "}", () => {
    if (peekCharacter(cursor) !== '"') {
      throw createTokenError(cursor, "a name in double quotes");
    }
    const nameIndex = cursor.index;
    const name = parseString(cursor);
    if (members.has(name)) {
      throw new JsonSyntaxError("This name is used twice.", nameIndex);
    }
    if (!acceptCharacter(cursor, ":"))
      throw createTokenError(cursor, "a colon");
    members.set(name, parseValue(cursor, depth + 1));
  });
  return Object.fromEntries(members);
};

const parseValue = (cursor: Cursor, depth: number): unknown => {
  const character = peekCharacter(cursor);
  if (depth > MAX_DEPTH) {
    throw new JsonSyntaxError("Brackets are nested too deeply.", cursor.index);
  }
  if (character === "{") return parseObject(cursor, depth);
  if (character === "[") return parseArray(cursor, depth);
  if (character === '"') return parseString(cursor);
  const literal = readPattern(cursor, LITERAL_PATTERN);
  if (literal === "") {
    throw createTokenError(cursor, "a value, such as text in double quotes");
  }
  return JSON.parse(literal);
};

/** Parses the JSON value at `start`. Line ends in `text` must be LF. */
export const parseJsonAt = (
  text: string,
  start: number,
): ParsedJson | JsonSyntaxError => {
  const cursor = { text, index: start };
  try {
    return { value: parseValue(cursor, 0), end: cursor.index };
  } catch (error) {
    if (error instanceof JsonSyntaxError) return error;
    throw error;
  }
};
