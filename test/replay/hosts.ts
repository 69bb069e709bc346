import type { FieldReport, Host } from "@/schema/events";
import { alignToCodePoint } from "@/records/characters";

import { intlGraphemes } from "../standIns/graphemes";

export const HOST_NAMES = ["exact", "ios", "android"] as const;
export type HostName = (typeof HOST_NAMES)[number];

export interface FieldText {
  before: string;
  selected: string;
  after: string;
}

interface HostModel {
  reportDelayMs: number;
  traits: Host;
  createReport(text: FieldText): FieldReport;
}

const WINDOW_UNITS = 1_024;
const IOS_WINDOW_UNITS = 64;

const DEFAULT_TRAITS: Host = {
  width: 390,
  screenHeight: 844,
  isLandscape: false,
  appearance: "light",
  fieldKind: "text",
  returnAction: "newline",
  hasFullAccess: true,
  isLocked: false,
  allowsLearning: true,
  globe: "none",
  gatesSharedStore: true,
  truncatesSelection: false,
  acceptsKeyEvents: true,
  allowsOverflow: true,
  maxUndoUnits: null,
};

export const UNREADABLE_REPORT: FieldReport = {
  isReadable: false,
  before: "",
  selected: "",
  after: "",
  reachesStart: false,
  reachesEnd: false,
};

const createWindowReport = ({
  before,
  selected,
  after,
}: FieldText): FieldReport => ({
  isReadable: true,
  before: before.slice(
    alignToCodePoint(before, Math.max(0, before.length - WINDOW_UNITS)),
  ),
  selected,
  after: after.slice(0, alignToCodePoint(after, WINDOW_UNITS)),
  reachesStart: before.length < WINDOW_UNITS,
  reachesEnd: after.length < WINDOW_UNITS,
});

const isLineBreak = (grapheme: string) => /[\r\n]/.test(grapheme);

/** Takes whole graphemes up to a line break or the window size, at least one. */
const takeWithinLine = (graphemes: string[]) => {
  let length = 0;
  const end = graphemes.findIndex((grapheme, index) => {
    length += grapheme.length;
    return isLineBreak(grapheme) || (index > 0 && length > IOS_WINDOW_UNITS);
  });
  return end < 0 ? graphemes : graphemes.slice(0, end);
};

const dropMiddleSentences = (selected: string) => {
  const sentences = selected.split(/(?<=[.!?]["')]*\s+|[\r\n])(?=\S)/);
  return sentences.length < 4 ? selected : sentences[0] + sentences.at(-1);
};

const createIosReport = ({
  before,
  selected,
  after,
}: FieldText): FieldReport => {
  const preceding = intlGraphemes
    .split(before.slice(-2 * IOS_WINDOW_UNITS))
    .reverse();
  const following = intlGraphemes.split(after.slice(0, 2 * IOS_WINDOW_UNITS));
  return {
    isReadable: true,
    before:
      takeWithinLine(preceding).reverse().join("") || (preceding[0] ?? ""),
    selected: dropMiddleSentences(selected),
    after: takeWithinLine(following).join(""),
    reachesStart: false,
    reachesEnd: false,
  };
};

export const HOSTS: Record<HostName, HostModel> = {
  exact: {
    reportDelayMs: 0,
    traits: DEFAULT_TRAITS,
    createReport: createWindowReport,
  },
  ios: {
    reportDelayMs: 30,
    traits: {
      ...DEFAULT_TRAITS,
      truncatesSelection: true,
      acceptsKeyEvents: false,
      allowsOverflow: false,
    },
    createReport: createIosReport,
  },
  android: {
    reportDelayMs: 30,
    traits: { ...DEFAULT_TRAITS, gatesSharedStore: false, globe: "toolsPanel" },
    createReport: createWindowReport,
  },
};
