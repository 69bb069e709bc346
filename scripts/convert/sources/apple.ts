import { parseXml, XmlElement, XmlError } from "@rgrove/parse-xml";

import { FileError } from "../errors";
import type { SnippetFile } from "../snippetFile";

export const isPropertyList = (text: string): boolean =>
  /^(?:bplist\d|\s*<(?:\?xml|!DOCTYPE plist|plist[\s>]))/.test(text);

const listChildren = (element: XmlElement | null | undefined): XmlElement[] =>
  element?.children.filter((child) => child instanceof XmlElement) ?? [];

/** A dict's children alternate between keys and values. */
const getString = (dict: XmlElement, key: string): string => {
  const children = listChildren(dict);
  const keyIndex = children.findIndex(
    ({ name, text }) => name === "key" && text === key,
  );
  return keyIndex < 0 ? "" : (children[keyIndex + 1]?.text ?? "");
};

const parseRoot = (text: string): XmlElement | null => {
  if (text.startsWith("bplist")) {
    throw new FileError(
      'This is a binary property list. Run "plutil -convert xml1" on a copy of it first.',
    );
  }
  try {
    return parseXml(text.trimStart()).root;
  } catch (error) {
    if (!(error instanceof XmlError)) throw error;
    throw new FileError(`Invalid XML: ${error.message.split("\n")[0]}`);
  }
};

export const readApple = (text: string): SnippetFile => {
  const root = parseRoot(text);
  const [array] = listChildren(root);
  if (root?.name !== "plist" || array?.name !== "array") {
    throw new FileError(
      "This XML file isn't an export of Apple's Text Replacements.",
    );
  }
  return {
    description: "Apple Text Replacements",
    snippets: listChildren(array).map((dict, index) => ({
      location: `entry ${index + 1}`,
      triggers: [getString(dict, "shortcut")],
      buildExpansion: (builder) => builder.addText(getString(dict, "phrase")),
    })),
    notes: [],
  };
};
