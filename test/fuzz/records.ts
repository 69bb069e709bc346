import { RECORD_KEYS } from "@/schema/records";
import { LAYOUTS, SETTING_DEFINITIONS } from "@/schema/settings";

import type { StoreName } from "../replay/protocol";
import type { SimulatedPhone } from "../replay/simulatedPhone";
import { createMacro } from "./macros";
import type { Random } from "./random";
import { createLanguageId, createSettingValues } from "./settings";
import { createText } from "./texts";

const KEY_IDS = [..."qeasgh1.;öıаσש", "space", "shift"];
const KEY_OUTPUTS = [..."äßσς字7,é😀", "e\u0301", "👨‍👩‍👧"];
const TONED_EMOJI = ["👍", "👏🏽"];
/** A clip from 31 December expires during a session. */
const TIMESTAMPS = [
  "2026-01-01T00:00:00.000Z",
  "2026-12-31T00:00:05.000Z",
  "2026-12-31T23:00:05.000Z",
  "2027-01-01T00:00:01.000Z",
  "2028-01-01T00:00:00.000Z",
];
const ILL_TYPED_VALUES = [
  undefined,
  null,
  true,
  false,
  0,
  1,
  -1,
  5.5,
  1e30,
  "",
  "1",
  "true",
  "a b",
  "\u0007",
  [],
  [1],
  {},
];
const CORRUPT_TEXTS = ["", "garbage", "null", "[]", "7", '"text"', "{}"];
/** Stands for a later release's field, which every writer must keep. */
const UNKNOWN_VALUE = { list: [1, 2.5, null, "é"], flag: false };

/** Replaces a few of the values nested in `value` with values of any type. */
const corruptValue = (random: Random, value: unknown): unknown => {
  if (typeof value !== "object" || value === null) return value;
  const corruptChild = (child: unknown) =>
    random.getBoolean(0.12)
      ? random.pickItem(ILL_TYPED_VALUES)
      : corruptValue(random, child);
  return Array.isArray(value)
    ? value.map(corruptChild)
    : Object.fromEntries(
        Object.entries(value).map(([name, child]) => [
          name,
          corruptChild(child),
        ]),
      );
};

/** Returns a valid, absent, corrupt, truncated, newer or ill-typed record. */
const serializeRecord = (random: Random, fields: object) => {
  const record = { version: 1, unknownField: UNKNOWN_VALUE, ...fields };
  const text = JSON.stringify(record);
  if (random.getBoolean(0.7)) return text;
  if (random.getBoolean()) return JSON.stringify(corruptValue(random, record));
  return random.pickItem([
    null,
    random.pickItem(CORRUPT_TEXTS),
    text.slice(0, -1),
    JSON.stringify({ ...record, version: 99 }),
  ]);
};

const createChangeTimes = (random: Random) =>
  Object.fromEntries(
    Object.keys(SETTING_DEFINITIONS)
      .filter(() => random.getBoolean(0.3))
      .map((name) => [name, random.pickItem(TIMESTAMPS)]),
  );

const createSettings = (random: Random) => ({
  ...createSettingValues(random),
  changedAt: createChangeTimes(random),
});

const createRemap = (random: Random, index: number) => ({
  id: `remap-${index}`,
  layout: random.pickItem(LAYOUTS),
  keyId: random.pickItem(KEY_IDS),
  primary: random.pickItem(KEY_OUTPUTS),
  longPress: random.createList(9, () => random.pickItem(KEY_OUTPUTS)),
});

/** Has the key id of version 1 and the position of version 2. */
const createKeyOffset = (random: Random) => ({
  keyId: random.pickItem(KEY_IDS),
  row: random.getInteger(-1, 4),
  x: random.getInteger(0, 20) / 20,
  dx: random.getFloat(-1.2, 1.2),
  dy: random.getFloat(-0.4, 0.4),
  n: random.getInteger(0, 220),
});

const createRecentEmoji = (random: Random, index: number) => ({
  emoji: TONED_EMOJI[index] ?? String.fromCodePoint(0x1f600 + index),
  lastUsed: random.pickItem(TIMESTAMPS),
  count: random.getInteger(0, 9),
  unknownField: index,
});

const createClip = (random: Random) => ({
  // The engines parse only the two ends of a long clip.
  text: createText(random, 4).repeat(random.getBoolean(0.1) ? 600 : 1),
  pinned: random.getBoolean(0.15),
  copiedAt: random.pickItem(TIMESTAMPS),
  sequence: random.getInteger(0, 60),
});

/** Replaces each record in both stores with the given probability. */
export const writeRandomRecords = (
  random: Random,
  phone: SimulatedPhone,
  probability: number,
) => {
  const writeFields = (store: StoreName, key: string, fields: object) => {
    if (random.getBoolean(probability))
      phone.setEntry(store, key, serializeRecord(random, fields));
  };
  const createItems = (
    maxLength: number,
    createItem: (random: Random, index: number) => object,
  ) => ({
    items: random.createList(maxLength, (index) => createItem(random, index)),
  });

  writeFields("shared", RECORD_KEYS.settings, createSettings(random));
  writeFields("shared", RECORD_KEYS.macros, createItems(24, createMacro));
  writeFields("shared", RECORD_KEYS.remaps, createItems(8, createRemap));
  writeFields("shared", RECORD_KEYS.calibration, {
    version: random.getInteger(1, 2),
    ...createItems(8, createKeyOffset),
  });
  writeFields("shared", RECORD_KEYS.clipboardState, {
    changeToken: String(random.getInteger(0, 2)),
  });
  writeFields(
    "local",
    RECORD_KEYS.recentEmoji,
    createItems(34, createRecentEmoji),
  );
  writeFields("local", RECORD_KEYS.quickSettings, {
    values: createSettingValues(random),
    pending: createChangeTimes(random),
    seenChangedAt: createChangeTimes(random),
  });
  writeFields("local", RECORD_KEYS.activeLanguage, {
    id: createLanguageId(random),
  });
  const clipCount = random.getBoolean(0.15) ? 70 : random.getInteger(0, 3);
  for (let index = 0; index < clipCount; index += 1) {
    writeFields("shared", RECORD_KEYS.clipPrefix + index, createClip(random));
  }
};
