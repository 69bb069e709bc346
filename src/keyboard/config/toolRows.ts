import type { EditCommand } from "@/schema/editCommands";
import { COMMENT_STYLES, LAYOUTS } from "@/schema/settings";

import {
  createAction,
  createEditAction,
  createFlexRow,
  createIconKey,
  createKey,
  createPanelAction,
  createSlot,
  createSlots,
  createTextVariant,
  createToggleVariants,
  ROW_HEIGHTS,
} from "./builders";
import {
  DELETE_FORWARD,
  DOWN,
  LEFT,
  LINE_END,
  LINE_START,
  RIGHT,
  UP,
} from "./cursorKeys";
import { DELETE, GLOBE } from "./functionKeys";
import { BOTTOM_ROW } from "./mainRows";
import { COMMENT_MARKERS, LAYOUT_NAMES } from "./parameters/strings";
import { CONTROL_KEYS, F_KEYS, TERMINAL_ROW_KEYS } from "./terminalKeys";
import type { FlagCondition, FunctionKey, SourceRow } from "./types";
import { CUT, PASTE, REDO, UTILITY_KEYS } from "./utilityKeys";

export const LAYOUT_KEYS = LAYOUTS.map((layout) =>
  createKey(
    `layout:${layout}`,
    createAction({ type: "setLayout", layout }),
    createToggleVariants(
      createTextVariant(LAYOUT_NAMES[layout], `${LAYOUT_NAMES[layout]} layout`),
      { [`layout:${layout}`]: true },
    ),
  ),
);

export const RAW = createKey(
  "raw",
  createAction({ type: "toggleRaw" }),
  createToggleVariants(createTextVariant("Raw", "Raw mode"), { raw: true }),
);

const SETTINGS = createIconKey(
  "settings",
  createPanelAction("settings"),
  "cog-outline",
  "Keyboard settings",
);

const SELECT = createKey(
  "select",
  createEditAction({ type: "toggleSelecting" }),
  createToggleVariants(createTextVariant("Select", "Select"), {
    selecting: true,
  }),
);

const EXPAND_SELECTION = createIconKey(
  "expandSelection",
  createEditAction({ type: "expandSelection" }),
  "arrow-expand-horizontal",
  "Expand selection",
  { restrictions: ["password"] },
);

const createLineKey = (
  id: string,
  command: EditCommand,
  icon: string,
  spokenName: string,
): FunctionKey =>
  createIconKey(id, createEditAction(command), icon, spokenName, {
    restrictions: ["password"],
  });

const LINE_KEYS: FunctionKey[] = [
  createLineKey(
    "duplicateLine",
    { type: "duplicateLine" },
    "content-duplicate",
    "Duplicate line",
  ),
  createLineKey(
    "moveLineUp",
    { type: "moveLine", direction: "backward" },
    "transfer-up",
    "Move line up",
  ),
  createLineKey(
    "moveLineDown",
    { type: "moveLine", direction: "forward" },
    "transfer-down",
    "Move line down",
  ),
  createKey(
    "comment",
    createEditAction({ type: "comment" }),
    COMMENT_STYLES.map((style) =>
      createTextVariant(COMMENT_MARKERS[style], "Comment or uncomment", {
        condition: { [`comment:${style}`]: true },
        font: "monospace",
        size: 16,
      }),
    ),
    {
      restrictions: ["password"],
      menu: COMMENT_STYLES.map((style) => ({
        label: COMMENT_MARKERS[style],
        spokenName: `Comment with ${style}`,
        action: createAction({ type: "commentWithStyle", style }),
        output: null,
      })),
    },
  ),
];

const EDITOR: FlagCondition = { terminal: false };
const TERMINAL: FlagCondition = { terminal: true };

const worksInTerminal = (key: FunctionKey): boolean =>
  !key.restrictions.includes("terminal");

/** With five rows, the panel also has the keys of the utility row. */
export const TOOL_ROWS: SourceRow[] = [
  createFlexRow(createSlots(UTILITY_KEYS), { ...EDITOR, "rows:5": true }),
  createFlexRow(createSlots(TERMINAL_ROW_KEYS), {
    ...TERMINAL,
    "rows:5": true,
  }),
  {
    ...createFlexRow([
      ...LAYOUT_KEYS.map((key) => createSlot(key, 5 / 3)),
      ...createSlots([RAW, SETTINGS]),
      createSlot(GLOBE, 1, { "globe:toolsPanel": true }),
    ]),
    isUnderNotice: true,
  },
  createFlexRow(
    [
      ...createSlots(CONTROL_KEYS, { keyEvents: true }),
      ...createSlots(LINE_KEYS),
    ],
    EDITOR,
  ),
  createFlexRow(
    createSlots([
      EXPAND_SELECTION,
      REDO,
      LINE_START,
      UP,
      LINE_END,
      DELETE_FORWARD,
    ]),
    EDITOR,
  ),
  createFlexRow(createSlots([SELECT, CUT, LEFT, DOWN, RIGHT, DELETE]), EDITOR),
  createFlexRow(createSlots([...F_KEYS.slice(0, 6), LINE_START]), TERMINAL),
  createFlexRow(createSlots([...F_KEYS.slice(6), LINE_END]), TERMINAL),
  createFlexRow(
    createSlots([
      ...UTILITY_KEYS.filter((key) => key !== PASTE && worksInTerminal(key)),
      DELETE_FORWARD,
      DELETE,
    ]),
    TERMINAL,
  ),
  { ...BOTTOM_ROW, height: ROW_HEIGHTS.results },
];
