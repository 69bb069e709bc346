import {
  getNodeValue,
  type ParseError,
  parseTree,
  printParseErrorCode,
  stripComments,
} from "jsonc-parser";

import { toJsonObject, toText } from "@/records/json";

import { FileError, SnippetError } from "../errors";
import type { ExpansionBuilder } from "../expansionBuilder";
import { quoteText } from "../quoteText";
import { type SnippetFile, toArray } from "../snippetFile";
import { type BodyNode, parseBody, type Placeholder } from "./vscodeBody";

const DATE_PATTERNS = new Map([
  ["CURRENT_YEAR", "yyyy"],
  ["CURRENT_YEAR_SHORT", "yy"],
  ["CURRENT_MONTH", "MM"],
  ["CURRENT_MONTH_NAME", "MMMM"],
  ["CURRENT_MONTH_NAME_SHORT", "MMM"],
  ["CURRENT_DATE", "dd"],
  ["CURRENT_DAY_NAME", "EEEE"],
  ["CURRENT_DAY_NAME_SHORT", "EEE"],
  ["CURRENT_HOUR", "HH"],
  ["CURRENT_MINUTE", "mm"],
  ["CURRENT_SECOND", "ss"],
  ["CURRENT_TIMEZONE_OFFSET", "xxx"],
]);

/** Nothing is selected while a trigger is typed, so these are empty. */
const SELECTION_VARIABLES = ["TM_SELECTED_TEXT", "SELECTION"];
const EDITOR_VARIABLE_PATTERN =
  /^(?:(?:TM|CURRENT|WORKSPACE|CURSOR|BLOCK_COMMENT)_\w+|RELATIVE_FILEPATH|LINE_COMMENT|RANDOM|RANDOM_HEX|UUID)$/;

export const isJson = (text: string): boolean =>
  /^\s*(?:\{\s*["}]|\[\s*\{)/.test(stripComments(text));

const isTabStop = ({ name }: Placeholder): boolean => /^\d/.test(name);

/** Lists the tab stops in `nodes`, nested ones included, in text order. */
const listTabStops = (nodes: BodyNode[]): Placeholder[] =>
  nodes
    .filter((node) => typeof node !== "string")
    .flatMap((node) => [node, ...listTabStops(node.defaultNodes)])
    .filter(isTabStop);

const addNotes = (builder: ExpansionBuilder, stops: Placeholder[]): void => {
  // $0 is visited last.
  const ranks = [...new Set(stops.map(({ name }) => Number(name) || Infinity))];
  if (ranks.some((rank, index) => rank < ranks[index - 1])) {
    builder.notes.add("Its stops are visited in text order, not by number.");
  }
  if (ranks.length < stops.length) {
    builder.notes.add("Its linked stops are filled in one by one.");
  }
  if (stops.some(({ hasChoices }) => hasChoices)) {
    builder.notes.add("Only the first of its choices is kept.");
  }
};

const addBody = (builder: ExpansionBuilder, body: string): void => {
  const rootNodes = parseBody(body);
  const stops = listTabStops(rootNodes);
  // Every occurrence of a tab stop shows the first default that it is given.
  const defaultsByName = new Map(
    stops
      .filter(({ defaultNodes }) => defaultNodes.length > 0)
      .reverse()
      .map(({ name, defaultNodes }) => [name, defaultNodes]),
  );

  const addTabStop = ({ name, defaultNodes }: Placeholder): void => {
    if (defaultNodes.length > 0) addNodes(defaultNodes);
    else
      builder.include(`$${name}`, () =>
        addNodes(defaultsByName.get(name) ?? []),
      );
    builder.addStop();
  };

  const addVariable = ({ name, defaultNodes }: Placeholder): void => {
    const datePattern = DATE_PATTERNS.get(name);
    if (datePattern !== undefined) {
      builder.addDate(datePattern);
    } else if (name === "CLIPBOARD") {
      builder.addPart({ type: "clipboard" });
    } else if (defaultNodes.length > 0 || SELECTION_VARIABLES.includes(name)) {
      addNodes(defaultNodes);
    } else if (EDITOR_VARIABLE_PATTERN.test(name)) {
      throw new SnippetError(`Its variable $${name} has no equivalent.`);
    } else {
      // VS Code turns an unknown variable into a placeholder with its name.
      builder.addText(name);
      builder.addStop();
    }
  };

  const addNodes = (nodes: BodyNode[]): void => {
    for (const node of nodes) {
      if (typeof node === "string") builder.addText(node);
      else if (isTabStop(node)) addTabStop(node);
      else addVariable(node);
    }
  };

  addNodes(rootNodes);
  addNotes(builder, stops);
};

/** Returns the root object's members. Unlike an object, it keeps repeated names. */
const parseMembers = (text: string): { name: string; value: unknown }[] => {
  const errors: ParseError[] = [];
  const root = parseTree(text, errors, { allowTrailingComma: true });
  if (errors.length > 0) {
    const lines = text.slice(0, errors[0].offset).split("\n");
    const column = lines[lines.length - 1].length + 1;
    const cause = printParseErrorCode(errors[0].error)
      .replace(/\B[A-Z]/g, " $&")
      .toLowerCase();
    throw new FileError(
      `Invalid JSON at line ${lines.length}, column ${column}: ${cause}.`,
    );
  }
  const properties = root?.type === "object" ? (root.children ?? []) : [];
  return properties.map(({ children = [] }) => ({
    name: children[0].value,
    value: getNodeValue(children[1]),
  }));
};

export const readVscode = (text: string): SnippetFile => {
  const members = parseMembers(text);
  if (
    members.some(({ name, value }) => name === "macros" && Array.isArray(value))
  ) {
    throw new FileError(
      "This is already a backup. Paste it into the app as it is.",
    );
  }
  const hasBody = members.some(({ value }) => "body" in toJsonObject(value));
  if (!hasBody) {
    throw new FileError(
      'This JSON file has no VS Code snippets: none of its entries has a "body".',
    );
  }
  return {
    description: "VS Code snippets",
    snippets: members.map(({ name, value }) => {
      const fields = toJsonObject(value);
      const lines = toArray(fields.body);
      const body = lines.map(toText).join("\n");
      return {
        location: `snippet ${quoteText(name)}`,
        triggers: toArray(fields.prefix).map(toText),
        buildExpansion: (builder) => {
          if (lines.some((line) => typeof line !== "string")) {
            throw new SnippetError('Its "body" isn\'t text.');
          }
          addBody(builder, body);
        },
        // As in VS Code, later lines take the current indentation.
        variables: body.includes("\n"),
      };
    }),
    notes: [],
  };
};
