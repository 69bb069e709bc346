import type {
  Flag,
  KeyDefinition,
  Restriction,
} from "@/keyboard/blueprint/types";

import type { Point, Rect } from "../geometry";

export interface Key {
  id: string;
  definition: KeyDefinition;
  /** The key with its share of the gaps. */
  cell: Rect;
  /** Shown instead of the output, or null. */
  label: string | null;
  /** The tap's output, followed by the alternates. Remaps are applied. */
  outputs: string[];
  shiftedOutputs: string[];
  /** Why the key is disabled, or null. */
  restriction: Restriction | null;
}

/** A key that competes for edge taps. */
export interface TapTarget {
  key: Key;
  /** The calibrated centre of a horizontal line, a point except for space. */
  center: Point;
  halfLength: number;
  /** The output's index in `tapModel.pairSymbols`, or -1. */
  pairIndex: number;
}

/** An emoji or a clip. */
export interface GridItem {
  id: string;
  label: string | null;
  outputs: string[];
  isPinned: boolean;
}

/** The current panel, laid out for the current host and settings. */
export interface Board {
  height: number;
  flags: Set<Flag>;
  keys: Key[];
  /** The cells of `keys`, in the same order. */
  cells: Rect[];
  /** Empty on panels where plain rectangles decide. */
  tapTargets: TapTarget[];
  /** One letter-key width in pt, along each axis. */
  tapUnit: Point;
  page: number;
  pageCount: number;
}
