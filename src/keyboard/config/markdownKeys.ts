import type { EditCommand } from "@/schema/editCommands";
import type { KeyDefinition, MenuItem } from "@/schema/keyboardConfig";

import {
  createDownSwipe,
  createEditAction,
  createIconVariant,
  createKey,
  createTextVariant,
} from "./builders";
import type { FunctionKey } from "./types";

// In a terminal these would insert line breaks, which run the command line.
const createMarkdownKey = (
  id: string,
  command: EditCommand,
  icon: string,
  spokenName: string,
  overrides: Partial<KeyDefinition> = {},
): FunctionKey =>
  createKey(
    id,
    createEditAction(command),
    [createIconVariant(icon, spokenName, { style: "tinted" })],
    { restrictions: ["terminal"], ...overrides },
  );

const createMenuItem = (
  command: EditCommand,
  label: string,
  spokenName = label,
): MenuItem => ({
  label,
  spokenName,
  action: createEditAction(command),
  output: null,
});

export const MARKDOWN_KEYS: FunctionKey[] = [
  createMarkdownKey("heading", { type: "heading" }, "", "", {
    variants: [
      createTextVariant("H", "Heading", { size: 16, style: "tinted" }),
    ],
    swipes: [
      createDownSwipe(
        createEditAction({ type: "removeHeading" }),
        "minus",
        "Remove a heading level",
      ),
    ],
  }),
  createMarkdownKey("bold", { type: "wrap" }, "format-bold", "Bold", {
    output: "**",
  }),
  createMarkdownKey("italic", { type: "wrap" }, "format-italic", "Italic", {
    output: "*",
  }),
  createMarkdownKey(
    "codeBlock",
    { type: "codeBlock" },
    "code-braces",
    "Code block",
  ),
  createMarkdownKey("link", { type: "link" }, "link-variant", "Link"),
  createMarkdownKey(
    "list",
    { type: "list", kind: "bullet" },
    "format-list-bulleted",
    "List",
    {
      menu: [
        createMenuItem({ type: "list", kind: "task" }, "Task", "Task list"),
        createMenuItem(
          { type: "list", kind: "numbered" },
          "Numbered",
          "Numbered list",
        ),
        createMenuItem({ type: "list", kind: "quote" }, "Quote"),
        createMenuItem({ type: "table" }, "Table"),
      ],
    },
  ),
  createMarkdownKey("rule", { type: "rule" }, "minus", "Horizontal rule"),
  createMarkdownKey(
    "inlineCode",
    { type: "wrap" },
    "code-tags",
    "Inline code",
    { output: "`" },
  ),
  createMarkdownKey(
    "outdent",
    { type: "outdent" },
    "format-indent-decrease",
    "Outdent",
  ),
  createMarkdownKey(
    "indent",
    { type: "indent" },
    "format-indent-increase",
    "Indent",
  ),
];
