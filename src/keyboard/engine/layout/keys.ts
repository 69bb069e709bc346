import type { Flag, KeyDefinition } from "@/schema/keyboardConfig";
import type { Graphemes } from "@/services/graphemes";

import type { Rect } from "@/schema/geometry";
import type { KeyboardState } from "../state";
import type { Key, KeyPosition } from "./types";

/** Returns `character` unchanged if its capital is not one grapheme, as for ß. */
const capitalizeCharacter = (
  graphemes: Graphemes,
  character: string,
): string => {
  const capital = character.toUpperCase();
  const isOneGrapheme =
    capital.length === character.length ||
    graphemes.getFirst(capital) === capital;
  return isOneGrapheme ? capital : character;
};

const removeDuplicateAlternates = ([
  output,
  ...alternates
]: string[]): string[] => [output, ...new Set(alternates)];

/** A remapped key keeps its original characters, so none becomes untypeable. */
const getOutputs = (
  state: KeyboardState,
  definition: KeyDefinition,
): string[] => {
  const defaults = [definition.output, ...definition.alternates];
  if (!definition.isRemappable) return defaults;
  const { remaps } = state.records;
  const { settings } = state.environment;
  const remap = remaps.find(
    ({ layout, keyId }) =>
      layout === settings.layout && keyId === definition.id,
  );
  if (remap === undefined) return defaults;
  return removeDuplicateAlternates([
    remap.primary,
    ...remap.longPress,
    ...defaults,
  ]);
};

export const createKey = (
  state: KeyboardState,
  flags: Set<Flag>,
  definition: KeyDefinition,
  cell: Rect,
  position: KeyPosition,
): Key => {
  const outputs = getOutputs(state, definition);
  const shiftedOutputs = definition.isRemappable
    ? removeDuplicateAlternates(
        outputs.map((output) =>
          capitalizeCharacter(state.environment.dependencies.graphemes, output),
        ),
      )
    : outputs;
  const restriction =
    definition.restrictions.find((flag) => flags.has(flag)) ?? null;
  return {
    id: definition.id,
    definition,
    cell,
    position,
    label: null,
    outputs,
    shiftedOutputs,
    restriction,
  };
};
