import type { Rect } from "@/schema/geometry";
import type { KeyCharacters, KeyStyleName } from "@/schema/keyboardConfig";

import type { Environment } from "../environment";
import { capitalize } from "../languages/casing";
import { matchesCondition } from "./flags";
import type { Key, KeyPosition, LayoutInput } from "./types";

/** Returns `character` unchanged if its capital is not one grapheme, as for ß. */
const capitalizeCharacter = (
  { dependencies, language }: Environment,
  character: string,
): string => {
  const capital = capitalize(language, character);
  const isOneGrapheme =
    capital.length === character.length ||
    dependencies.graphemes.getFirst(capital) === capital;
  return isOneGrapheme ? capital : character;
};

const removeDuplicateAlternates = ([
  output,
  ...alternates
]: string[]): string[] => [output, ...new Set(alternates)];

/** A remapped key keeps its original characters, so none becomes untypeable. */
const getRemappedCharacters = (
  { environment, remaps }: LayoutInput,
  id: string,
): KeyCharacters => {
  const defaults = environment.language.characters[id];
  const remap = remaps.find(
    ({ layout, keyId }) =>
      layout === environment.settings.layout && keyId === id,
  );
  if (remap === undefined) return defaults;
  const outputs = [remap.primary, ...remap.longPress];
  const capitals = outputs.map((output) =>
    capitalizeCharacter(environment, output),
  );
  return {
    ...defaults,
    outputs: removeDuplicateAlternates([...outputs, ...defaults.outputs]),
    shiftedOutputs: removeDuplicateAlternates([
      ...capitals,
      ...defaults.shiftedOutputs,
    ]),
  };
};

export const createKey = (
  input: LayoutInput,
  flags: Set<string>,
  id: string,
  cell: Rect,
  position: KeyPosition,
  style: KeyStyleName | null,
): Key => {
  const { functionKeys, characterKey, symbols } = input.panel.config;
  const definition = functionKeys[id] ?? characterKey;
  const isRemappable = !(id in functionKeys || id in symbols);
  const characters: KeyCharacters | undefined = isRemappable
    ? getRemappedCharacters(input, id)
    : symbols[id];
  const isExempt =
    definition.exemption !== null && flags.has(definition.exemption);
  return {
    id,
    definition,
    cell,
    position,
    label: null,
    outputs: characters?.outputs ?? [definition.output],
    shiftedOutputs: characters?.shiftedOutputs ?? [definition.output],
    sideOutputs: characters?.sideOutputs ?? [],
    shiftedSideOutputs: characters?.shiftedSideOutputs ?? [],
    swipes: definition.swipes.filter(({ condition }) =>
      matchesCondition(flags, condition),
    ),
    isRemappable,
    style,
    restriction: isExempt
      ? null
      : (definition.restrictions.find((flag) => flags.has(flag)) ?? null),
  };
};
