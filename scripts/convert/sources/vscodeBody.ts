import { SnippetError } from "../errors";

const MAX_DEPTH = 50;

/** A tab stop, whose name is a number, or a variable. */
export interface Placeholder {
  name: string;
  /** Empty if there is no default. */
  defaultNodes: BodyNode[];
  hasChoices: boolean;
}

export type BodyNode = string | Placeholder;

const LEXEME_PATTERN = new RegExp(
  [
    String.raw`\\(?<escaped>[$}\\])`,
    String.raw`\$(?<bareName>\d+|[A-Za-z_]\w*)`,
    String.raw`\$\{(?<choiceName>\d+)\|(?<choices>(?:\\.|[^\\|])*)\|\}`,
    String.raw`\$\{(?<name>\d+|[A-Za-z_]\w*)(?<delimiter>[}:/])`,
    String.raw`[^\\$}]+|[^]`,
  ].join("|"),
  "g",
);

const getFirstChoice = (choices: string): string =>
  (/^(?:\\.|[^\\,])*/.exec(choices)?.[0] ?? "").replace(/\\([,|\\])/g, "$1");

/** Parses the snippet syntax. Anything that is not part of it is text. */
export const parseBody = (body: string): BodyNode[] => {
  const rootNodes: BodyNode[] = [];
  const openLists = [rootNodes];
  for (const { 0: lexeme, groups = {} } of body.matchAll(LEXEME_PATTERN)) {
    const nodes = openLists[openLists.length - 1];
    const name = groups.bareName ?? groups.choiceName ?? groups.name;
    if (groups.delimiter === "/") {
      throw new SnippetError("It transforms text with a regular expression.");
    }
    if (name !== undefined) {
      const hasChoices = groups.choices !== undefined;
      const defaultNodes = hasChoices ? [getFirstChoice(groups.choices)] : [];
      nodes.push({ name, defaultNodes, hasChoices });
      if (groups.delimiter === ":") openLists.push(defaultNodes);
    } else if (lexeme === "}" && nodes !== rootNodes) {
      openLists.pop();
    } else {
      nodes.push(groups.escaped ?? lexeme);
    }
    if (openLists.length > MAX_DEPTH) {
      throw new SnippetError("Its placeholders are nested too deeply.");
    }
  }
  if (openLists.length > 1) {
    throw new SnippetError("One of its placeholders has no closing }.");
  }
  return rootNodes;
};
