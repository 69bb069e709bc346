import {
  createAction,
  createEditAction,
  createKey,
  createKeyEvent,
  createTextVariant,
} from "./builders";
import { DOWN, LEFT, RIGHT, UP } from "./cursorKeys";
import { TAB } from "./functionKeys";
import type { FunctionKey } from "./types";
import { PASTE } from "./utilityKeys";

const createEventKey = (
  id: string,
  label: string,
  spokenName = label,
): FunctionKey =>
  createKey(id, createEditAction({ type: "sendKey" }, createKeyEvent(id)), [
    createTextVariant(label, spokenName),
  ]);

const createModifierKey = (
  modifier: "ctrl" | "alt",
  label: string,
  spokenName: string,
): FunctionKey =>
  createKey(
    modifier,
    createAction({ type: "modifier", modifier }),
    [
      createTextVariant(label, `${spokenName}, locked`, {
        condition: { [`${modifier}:locked`]: true },
        style: "solid",
        hintIcon: "lock",
        isSelected: true,
      }),
      createTextVariant(label, spokenName, {
        condition: { [`${modifier}:shifted`]: true },
        style: "tinted",
        isSelected: true,
      }),
      createTextVariant(label, spokenName),
    ],
    { behavior: "modifier" },
  );

export const CONTROL_KEYS: FunctionKey[] = [
  createEventKey("escape", "Esc", "Escape"),
  createModifierKey("ctrl", "Ctrl", "Control"),
  createModifierKey("alt", "Alt", "Alt"),
];

export const TERMINAL_ROW_KEYS: FunctionKey[] = [
  ...CONTROL_KEYS,
  TAB,
  LEFT,
  UP,
  DOWN,
  RIGHT,
  PASTE,
];

export const F_KEYS: FunctionKey[] = Array.from({ length: 12 }, (_, index) =>
  createEventKey(`f${index + 1}`, `F${index + 1}`),
);
