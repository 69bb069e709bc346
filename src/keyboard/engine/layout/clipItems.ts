import { METRICS } from "@/keyboard/config/parameters/metrics";
import { isWhitespace } from "@/records/characters";
import { readClips } from "@/records/clips";

import { getSharedStore } from "../policy";
import type { KeyboardState } from "../state";
import type { GridItem } from "./types";

/** Returns the start of a clip as one line. */
const abbreviateClip = (text: string): string => {
  let label = "";
  for (const character of text) {
    if (label.length >= METRICS.clipLabelUnits) break;
    if (!isWhitespace(character)) label += character;
    else if (label !== "" && !label.endsWith(" ")) label += " ";
  }
  return label;
};

/** Lists pinned clips first. An item's output is the id of its clip. */
export const listClipItems = (state: KeyboardState): GridItem[] => {
  const store = getSharedStore(
    state.environment.dependencies,
    state.environment.host,
  );
  const clips =
    (store === null ? null : readClips(store, abbreviateClip)) ?? [];
  return [
    ...clips.filter((clip) => clip.pinned),
    ...clips.filter((clip) => !clip.pinned),
  ].map((clip, index) => ({
    id: `clip:${index}`,
    label: clip.text,
    outputs: [clip.id],
    isPinned: clip.pinned,
  }));
};
