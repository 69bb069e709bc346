import { type Document, isNode, isSeq, LineCounter, parseDocument } from "yaml";

import { type JsonObject, toJsonObject } from "@/records/json";

import { FileError } from "../errors";

const MAX_ALIAS_COUNT = 100_000;

interface EspansoYaml {
  fields: JsonObject;
  /** Returns the `Snippet.location` of the match at `index`. */
  getLocation: (index: number) => string;
}

/** The failsafe schema keeps triggers such as 010 and no as text. */
const parseYaml = (text: string, lineCounter?: LineCounter): Document =>
  parseDocument(text, {
    schema: "failsafe",
    merge: true,
    uniqueKeys: false,
    prettyErrors: false,
    logLevel: "error",
    lineCounter,
  });

/** espanso accepts \' between double quotes, which YAML does not. */
const unescapeApostrophes = (text: string): string => {
  if (!text.includes("\\'")) return text;
  const errorIndexes = new Set(
    parseYaml(text)
      .errors.filter(({ code }) => code === "BAD_DQ_ESCAPE")
      .map(({ pos }) => pos[0]),
  );
  return text.replaceAll("\\'", (escape, index: number) =>
    errorIndexes.has(index) ? "'" : escape,
  );
};

const resolveAliases = (document: Document): JsonObject => {
  try {
    return toJsonObject(document.toJS({ maxAliasCount: MAX_ALIAS_COUNT }));
  } catch (error) {
    throw new FileError(`Invalid YAML: ${(error as Error).message}`);
  }
};

/** Throws a FileError if `text` is not valid YAML. */
export const parseEspansoYaml = (text: string): EspansoYaml => {
  const lineCounter = new LineCounter();
  const document = parseYaml(unescapeApostrophes(text), lineCounter);
  if (document.errors.length > 0) {
    const { message, pos } = document.errors[0];
    const { line, col } = lineCounter.linePos(pos[0]);
    throw new FileError(
      `Invalid YAML at line ${line}, column ${col}: ${message}`,
    );
  }

  const sequence = document.get("matches");
  const getLocation = (index: number): string => {
    const node = isSeq(sequence) ? sequence.items[index] : null;
    return isNode(node) && node.range
      ? `line ${lineCounter.linePos(node.range[0]).line}`
      : `match ${index + 1}`;
  };
  return { fields: resolveAliases(document), getLocation };
};
