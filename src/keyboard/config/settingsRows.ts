import { POSITIONS } from "@/schema/settings";

import {
  createAction,
  createFlexRow,
  createIconKey,
  createKey,
  createLabelKey,
  createPanelAction,
  createRow,
  createSlot,
  createSlots,
  createTextVariant,
  createToggleVariants,
} from "./builders";
import { GLOBE, LETTERS, TOOLS } from "./functionKeys";
import { POSITION_NAMES } from "./parameters/strings";
import { LAYOUT_KEYS, RAW } from "./toolRows";
import type { SourceRow } from "./types";

const POSITION_KEYS = POSITIONS.map((position) =>
  createKey(
    `position:${position}`,
    createAction({ type: "setPosition", position }),
    createToggleVariants(
      createTextVariant(
        POSITION_NAMES[position],
        `${POSITION_NAMES[position]} keyboard`,
      ),
      { [`position:${position}`]: true },
    ),
  ),
);

const ROWS = createKey("rows", createAction({ type: "toggleRows" }), [
  createTextVariant("5 rows", "5 rows, switch to 6", {
    condition: { "rows:5": true },
  }),
  createTextVariant("6 rows", "6 rows, switch to 5"),
]);

const LANGUAGES = createKey("languages", createPanelAction("languages"), [
  createTextVariant("Languages", "Languages"),
]);

const SHORTER = createIconKey(
  "shorter",
  createAction({ type: "changeHeight", step: -1 }),
  "minus",
  "Shorter keyboard",
  { restrictions: ["minHeight"] },
);

const TALLER = createIconKey(
  "taller",
  createAction({ type: "changeHeight", step: 1 }),
  "plus",
  "Taller keyboard",
  { restrictions: ["maxHeight"] },
);

/**
 * The keyboard grows upward, so unscaled rows at its bottom stay under a finger
 * that changes the height repeatedly.
 */
export const SETTINGS_ROWS: SourceRow[] = [
  createFlexRow(createSlots([...LAYOUT_KEYS, RAW])),
  createFlexRow(createSlots(POSITION_KEYS)),
  ...[
    [
      createSlot(ROWS),
      createSlot(SHORTER),
      createSlot(createLabelKey("height", "Height {height}")),
      createSlot(TALLER),
    ],
    [
      createSlot(LETTERS),
      createSlot(GLOBE, 1, { "globe:bottomRow": true }),
      createSlot(LANGUAGES, 3),
      createSlot(TOOLS, 1, { "rows:5": true }),
    ],
  ].map((slots) => createRow(slots, { isScaled: false })),
];
