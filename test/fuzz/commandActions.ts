import { MARKDOWN_KEYS } from "@/keyboard/config/markdownKeys";
import { EDITING } from "@/keyboard/config/parameters/editing";
import { SEARCH_PARAMETERS } from "@/keyboard/config/parameters/search";
import { RECORD_KEYS } from "@/schema/records";
import { POSITIONS } from "@/schema/settings";

import { formatRecord } from "../fixtures/records";
import { SETTLE_MS, type SimulatedPhone } from "../replay/simulatedPhone";
import { createDocumentNotation } from "./documents";
import type { Action } from "./hostActions";
import {
  activateKeys,
  findKey,
  holdKey,
  pressKey,
  revealKey,
  tapKeys,
} from "./keys";
import { createMacro, TRIGGERS } from "./macros";
import type { Random } from "./random";
import { createText, LONG_PIECES, SCRIPT_PIECES } from "./texts";
import { slideOnTrackpad } from "./touchActions";

// Sequences of keys that random touches would rarely produce.

const MOVE_KEY_IDS =
  "left right up down wordLeft wordRight lineStart lineEnd".split(" ");
const EDIT_KEY_IDS =
  "cut copy paste delete deleteForward deleteWord cycleCase return 1".split(
    " ",
  );
const LINE_KEY_IDS =
  "duplicateLine moveLineUp moveLineDown comment tab return".split(" ");
const MARKDOWN_KEY_IDS = [
  ...MARKDOWN_KEYS.map(({ id }) => id),
  ..."bold italic list list return".split(" "),
];
/** These act on the span or the stops that a command leaves. */
const FOLLOW_UP_KEY_IDS = "next next 1 paste cycleCase undo delete".split(" ");
const SETTINGS_KEY_IDS = [
  ...POSITIONS.map((position) => `position:${position}`),
  ..."rows shorter taller".split(" "),
];
/** Enough for iOS to cross the longest selection and return. */
const TRAVERSAL_MS = 30_000;
const QUERIES = [
  ..."e fire heart thumbs flag sig word url 42 istanbul привет zzz".split(" "),
  ..."red heart,face with tears, a  e,lorem ips".split(","),
  "w".repeat(SEARCH_PARAMETERS.maxQueryUnits + 1),
];

/** Activates the key or one of its gestures, then waits for part of the host's answer or all. */
const runCommand = (random: Random, phone: SimulatedPhone, keyId: string) => {
  const key =
    keyId === "next" ? findKey(phone, keyId) : revealKey(phone, keyId);
  if (key === undefined) return;
  const usesGesture = key.actions.length > 0 && random.getBoolean();
  const actionIndex = usesGesture
    ? random.getInteger(0, key.actions.length - 1)
    : null;
  for (let count = random.pickItem([1, 1, 1, 2, 3]); count > 0; count -= 1) {
    phone.sendEvent({ type: "activateKey", keyId, actionIndex });
    phone.advanceTime(random.pickItem([0, 60, 450, 450, 2_500]));
  }
};

const runCommands = (
  random: Random,
  phone: SimulatedPhone,
  keyIds: string[],
  maxCount: number,
) => {
  for (let count = random.getInteger(1, maxCount); count > 0; count -= 1)
    runCommand(random, phone, random.pickItem(keyIds));
};

const activateHiddenKey = (phone: SimulatedPhone, keyId: string) => {
  if (revealKey(phone, keyId) !== undefined) activateKeys(phone, [keyId]);
};

const runMarkdownCommands: Action = (random, phone) => {
  if (!findKey(phone, "bold")) activateHiddenKey(phone, "layout:markdown");
  runCommands(random, phone, MARKDOWN_KEY_IDS, 3);
  if (random.getBoolean()) runCommands(random, phone, FOLLOW_UP_KEY_IDS, 3);
};

const runLineCommands: Action = (random, phone) => {
  if (!findKey(phone, "tab")) activateHiddenKey(phone, "layout:coding");
  runCommands(random, phone, LINE_KEY_IDS, 3);
  if (random.getBoolean(0.3)) runCommands(random, phone, FOLLOW_UP_KEY_IDS, 2);
};

const editSelection: Action = (random, phone) => {
  if (random.getBoolean(0.6)) runCommands(random, phone, EDIT_KEY_IDS, 2);
  else random.pickItem([runMarkdownCommands, runLineCommands])(random, phone);
};

const selectWithMoves: Action = (random, phone) => {
  activateHiddenKey(phone, "select");
  runCommands(random, phone, MOVE_KEY_IDS, 3);
  if (random.getBoolean(0.3)) slideOnTrackpad(random, phone);
  if (random.getBoolean(0.2)) activateHiddenKey(phone, "select");
  editSelection(random, phone);
};

const expandSelection: Action = (random, phone) => {
  runCommands(random, phone, ["expandSelection"], 3);
  if (random.getBoolean(0.3)) runCommands(random, phone, MOVE_KEY_IDS, 1);
  editSelection(random, phone);
};

/** Holds a modifier, after arming or locking it, and taps other keys meanwhile. */
const chordModifier: Action = (random, phone) => {
  const keyId = random.pickItem(["shift", "shift", "ctrl", "alt"]);
  const key = revealKey(phone, keyId);
  if (key === undefined) return;
  activateKeys(phone, Array(random.pickItem([0, 0, 1, 2])).fill(keyId));
  const pointer = pressKey(random, phone, key, 3);
  tapKeys(
    random,
    phone,
    random.createList(4, () => random.pickItem([...MOVE_KEY_IDS, "tab", "c"])),
  );
  if (random.getBoolean(0.3)) slideOnTrackpad(random, phone);
  phone.sendEvent(
    random.getBoolean(0.8)
      ? { type: "touchUp", ...pointer }
      : { type: "touchCancel", pointerId: pointer.pointerId },
  );
};

/** Types a trigger, perhaps under shift or caps lock, and visits its stops. */
const typeTrigger: Action = (random, phone) => {
  activateKeys(phone, ["letters"]);
  const typableTriggers = TRIGGERS.filter((trigger) =>
    [...trigger].every((keyId) => findKey(phone, keyId)),
  );
  activateKeys(phone, [
    ...random.pickItem([["space"], ["space"], ["space", "."], ["b", "."]]),
    ...Array(random.pickItem([0, 0, 1, 2])).fill("shift"),
    ...random.pickItem([...typableTriggers, random.pickItem(TRIGGERS)]),
    random.pickItem(["space", "space", ".", "return"]),
    ...random.createList(2, () => random.pickItem(["space", "delete", "undo"])),
  ]);
  if (findKey(phone, "next")) runCommands(random, phone, FOLLOW_UP_KEY_IDS, 5);
};

/** Taps an item of the visible grid, or chooses from its menu. */
const chooseGridItem: Action = (random, phone) => {
  activateKeys(phone, Array(random.pickItem([0, 0, 1, 3])).fill("nextPage"));
  const items = phone.drawing.keys.filter(({ id }) =>
    /^(clip:|macro:|language:|\p{Extended_Pictographic})/u.test(id),
  );
  if (items.length === 0) return;
  const item = random.pickItem([items[0], random.pickItem(items)]);
  if (random.getBoolean(0.4)) holdKey(random, phone, item);
  else tapKeys(random, phone, [item.id]);
};

const chooseClipOrMacro: Action = (random, phone) => {
  activateHiddenKey(phone, "clips");
  activateKeys(phone, [random.pickItem(["clipsTab", "macros"])]);
  chooseGridItem(random, phone);
  if (findKey(phone, "next")) runCommands(random, phone, FOLLOW_UP_KEY_IDS, 5);
};

const chooseLanguage: Action = (random, phone) => {
  activateHiddenKey(phone, "languages");
  chooseGridItem(random, phone);
};

const changeSettings: Action = (random, phone) => {
  runCommands(random, phone, SETTINGS_KEY_IDS, 2);
  activateKeys(phone, ["letters"]);
};

const searchItems: Action = (random, phone) => {
  activateKeys(phone, ["letters", "emoji", "search"]);
  activateKeys(phone, [
    ...random.pickItem(QUERIES),
    ...random.createList(1, () => "delete"),
  ]);
  if (random.getBoolean(0.8)) chooseGridItem(random, phone);
};

/** Each action with its relative frequency. Only the keyboard changes the text. */
export const COMMAND_ACTIONS: [Action, number][] = [
  [typeTrigger, 6],
  [runMarkdownCommands, 2],
  [runLineCommands, 2],
  [selectWithMoves, 3],
  [expandSelection, 2],
  [chordModifier, 3],
  [chooseClipOrMacro, 4],
  [chooseLanguage, 1.5],
  [changeSettings, 1],
  [searchItems, 2],
];

const loadText = (phone: SimulatedPhone, notation: string) => {
  phone.setFieldText(notation);
  phone.advanceTime(SETTLE_MS);
};

const editDocument: Action = (random, phone) => {
  const action = random.pickWeighted([
    [runMarkdownCommands, 6],
    [runLineCommands, 2],
    [selectWithMoves, 1],
    [expandSelection, 1],
  ]);
  loadText(phone, createDocumentNotation(random));
  action(random, phone);
};

const editScriptText: Action = (random, phone) => {
  const createWords = () =>
    random.createList(3, () => random.pickItem(SCRIPT_PIECES)).join(" ");
  const selection = random.getBoolean() ? "‸" : `«${createWords()}»`;
  loadText(phone, createWords() + selection + createWords());
  const keyIds = random.getBoolean() ? ["cycleCase"] : MOVE_KEY_IDS;
  runCommands(random, phone, keyIds, 3);
};

const selectPastLimit: Action = (random, phone) => {
  const line = `${"w".repeat(EDITING.maxKeptUnits / 10)}\n`;
  loadText(phone, `${line.repeat(6)}‸${line.repeat(6)}`);
  for (let count = 0; count < 3; count += 1) {
    activateHiddenKey(phone, "expandSelection");
    phone.advanceTime(TRAVERSAL_MS);
  }
  editSelection(random, phone);
};

const extendPastLimit: Action = (random, phone) => {
  loadText(phone, `${"w".repeat(EDITING.maxKeptUnits + 1)}‸`);
  activateHiddenKey(phone, "select");
  activateKeys(phone, ["lineStart"]);
  phone.advanceTime(TRAVERSAL_MS);
  editSelection(random, phone);
};

const linkAddress: Action = (random, phone) => {
  const address = random.pickItem(["https://a.b/c_(d)", "www.a.b", "tel:1)"]);
  loadText(phone, `${createText(random, 2)} «${address}»`);
  if (!findKey(phone, "link")) activateHiddenKey(phone, "layout:markdown");
  activateKeys(phone, ["link"]);
  runCommands(random, phone, FOLLOW_UP_KEY_IDS, 3);
};

/** A card or phone field may reformat these, so they are erased group by group. */
const editDigitGroups: Action = (random, phone) => {
  loadText(phone, "1234 5678 90‸");
  activateHiddenKey(phone, "select");
  activateKeys(phone, ["lineStart"]);
  editSelection(random, phone);
};

/** Paste joins the queue before Copy has run. */
const copyAndPaste: Action = (random, phone) => {
  loadText(phone, "one two‸");
  activateHiddenKey(phone, "expandSelection");
  activateKeys(phone, [random.pickItem(["copy", "cut"]), "paste"]);
};

/** The line may start beyond the context, and every language has the trigger's key. */
const fireNewMacro: Action = (random, phone) => {
  const items = [{ ...createMacro(random, 0), trigger: "1" }];
  phone.setEntry("shared", RECORD_KEYS.macros, formatRecord({ items }));
  phone.reopenKeyboard();
  const line = random.pickItem(["", createText(random, 3), ...LONG_PIECES]);
  loadText(phone, `${createText(random, 2)}\n\t${line} ‸`);
  activateKeys(phone, ["1", random.pickItem(["space", "space", "."])]);
  runCommands(random, phone, FOLLOW_UP_KEY_IDS, 4);
};

/** Commands that follow new text from the host. */
export const DOCUMENT_ACTIONS: [Action, number][] = [
  [editDocument, 14],
  [editScriptText, 3],
  [fireNewMacro, 3],
  [editDigitGroups, 0.5],
  [copyAndPaste, 0.3],
  [linkAddress, 0.5],
  [selectPastLimit, 0.03],
  [extendPastLimit, 0.1],
];
