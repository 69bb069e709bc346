import { collectResult } from "../replay/results";
import { MemoryStore } from "../standIns/memoryStore";
import { type Keyboard, readEntry, startKeyboard } from "./keyboard";

const fillStores = (text: string) => ({
  shared: {
    settings: text,
    macros: text,
    remaps: text,
    calibration: text,
    "clip:1": text,
  },
  local: { quickSettings: text, recentEmoji: text },
});

const listEntries = ({ phone }: Keyboard) => ({
  shared: Object.fromEntries(phone.stores.shared.entries),
  local: Object.fromEntries(phone.stores.local.entries),
});

const tapKeys = ({ driver }: Keyboard, keyIds: string) => {
  for (const keyId of keyIds.split(" ")) driver.tapKey(keyId);
};

const copyText = ({ phone, driver }: Keyboard, text: string) => {
  phone.setFieldText(`«${text}»`);
  driver.tapKey("copy");
};

describe("unusable records", () => {
  test.each(["", "{", "null", "[1]", '{"version":1,"items":7,"layout":7}'])(
    "%j gives the defaults and stays stored",
    (text) => {
      const keyboard = startKeyboard({ stores: fillStores(text) });
      tapKeys(keyboard, "q emoji letters clips");
      expect(collectResult(keyboard.phone)).toMatchObject({
        text: "q‸",
        height: 280,
      });
      expect(listEntries(keyboard)).toEqual(fillStores(text));
    },
  );

  test("a newer format is never overwritten", () => {
    const stores = fillStores('{"version":99}');
    const keyboard = startKeyboard({ stores });
    tapKeys(keyboard, "tools settings rows letters emoji 😀");
    expect(listEntries(keyboard)).toEqual(stores);
  });

  test("an unreadable store is never overwritten", () => {
    const stores = fillStores('{"version":1,"items":[],"heightPct":140}');
    const keyboard = startKeyboard({ stores });
    keyboard.phone.setFailures("shared", 1_000, 0);
    keyboard.phone.setFailures("local", 1_000, 0);
    keyboard.phone.reopenKeyboard();
    copyText(keyboard, "a");
    tapKeys(keyboard, "tools raw emoji 😀");
    expect(collectResult(keyboard.phone)).toMatchObject({
      text: "😀‸",
      height: 280,
    });
    expect(listEntries(keyboard)).toEqual(stores);
  });

  test("an invalid recent emoji hides no valid one", () => {
    const recentEmoji = '{"version":1,"items":[7,{"emoji":"😃","count":1}]}';
    const keyboard = startKeyboard({ stores: { local: { recentEmoji } } });
    tapKeys(keyboard, "emoji 😀");
    expect(collectResult(keyboard.phone).recents).toEqual(["😀", "😃"]);
  });
});

describe("failing writes", () => {
  test.each([
    [1, ["a"]],
    [2, []],
  ])(
    "after %i failures the text is copied and the clips are %j",
    (failureCount, clips) => {
      const keyboard = startKeyboard();
      keyboard.phone.setFailures("shared", 0, failureCount);
      copyText(keyboard, "a");
      expect(collectResult(keyboard.phone)).toMatchObject({
        clipboard: "a",
        clips,
      });
    },
  );

  test("an unsaved quick setting applies and shows a notice", () => {
    const keyboard = startKeyboard({ fullAccess: false });
    keyboard.phone.setFailures("local", 0, 2);
    tapKeys(keyboard, "tools settings rows");
    expect(keyboard.phone.drawing).toMatchObject({
      height: 242,
      notice: "Couldn't save. Try again.",
    });
  });
});

describe("without Full Access", () => {
  const startWithoutAccess = () =>
    startKeyboard({
      host: "ios",
      fullAccess: false,
      text: "«a»",
      settings: { captureClipboard: true },
    });
  const tapGatedKeys = (keyboard: Keyboard) => {
    tapKeys(
      keyboard,
      "copy paste clips tools settings taller letters emoji 😀",
    );
    keyboard.phone.reopenKeyboard();
  };
  afterEach(() => jest.restoreAllMocks());

  test("only the local store is read or written", () => {
    const keyboard = startWithoutAccess();
    const spies = (["get", "keys", "set", "remove"] as const).map((method) =>
      jest.spyOn(MemoryStore.prototype, method),
    );
    tapGatedKeys(keyboard);
    const usedStores = spies.flatMap(
      (spy) => spy.mock.contexts as MemoryStore[],
    );
    const reachableKeys = usedStores.flatMap((store) => [
      ...store.entries.keys(),
    ]);
    expect(new Set(reachableKeys)).toEqual(
      new Set(["quickSettings", "recentEmoji"]),
    );
  });

  test("no effect reaches the clipboard or haptics", () => {
    const keyboard = startWithoutAccess();
    tapGatedKeys(keyboard);
    expect(keyboard.phone.effects).toEqual([{ type: "insert", text: "😀" }]);
  });
});

describe("quick settings", () => {
  test("they write through to the shared settings", () => {
    const keyboard = startKeyboard({ settings: { theme: "dark" } });
    tapKeys(keyboard, "tools layout:coding");
    expect(readEntry(keyboard.phone, "shared", "settings")).toMatchObject({
      layout: "coding",
      theme: "dark",
    });
  });

  test("granting access merges only the changed field", () => {
    const keyboard = startKeyboard({
      fullAccess: false,
      settings: { layout: "markdown", heightPct: 120 },
    });
    tapKeys(keyboard, "tools layout:coding");
    keyboard.phone.changeHost({ hasFullAccess: true });
    expect(readEntry(keyboard.phone, "shared", "settings")).toMatchObject({
      layout: "coding",
      heightPct: 120,
    });
  });

  test("one made after the clock was set back wins once the clock has caught up", () => {
    const changedAt = { layout: "2026-12-31T00:00:00.000Z" };
    const keyboard = startKeyboard({
      settings: { layout: "markdown", changedAt },
    });
    const { phone } = keyboard;
    phone.changeHost({ hasFullAccess: false });
    phone.clockOffsetMs = -1e10;
    phone.reopenKeyboard();
    tapKeys(keyboard, "tools layout:coding");
    phone.clockOffsetMs = 0;
    phone.reopenKeyboard();
    phone.changeHost({ hasFullAccess: true });
    expect(readEntry(phone, "shared", "settings").layout).toBe("coding");
  });

  test("one that the shared store refuses is shared at the next opening", () => {
    const keyboard = startKeyboard();
    keyboard.phone.setFailures("shared", 0, 2);
    tapKeys(keyboard, "tools layout:coding");
    keyboard.phone.reopenKeyboard();
    expect(readEntry(keyboard.phone, "shared", "settings").layout).toBe(
      "coding",
    );
  });

  test("a merged change does not override the app again", () => {
    const keyboard = startKeyboard({ fullAccess: false });
    tapKeys(keyboard, "tools settings rows");
    keyboard.phone.changeHost({ hasFullAccess: true });
    keyboard.phone.setEntry("shared", "settings", '{"version":1,"rowMode":6}');
    keyboard.phone.reopenKeyboard();
    expect(keyboard.phone.drawing.height).toBe(280);
  });

  test("they leave the local store once they are shared", () => {
    const keyboard = startKeyboard({ fullAccess: false });
    tapKeys(keyboard, "tools settings rows");
    keyboard.phone.changeHost({ hasFullAccess: true });
    expect(readEntry(keyboard.phone, "local", "quickSettings").values).toEqual(
      {},
    );
  });
});

test("the app's settings apply when the keyboard next appears", () => {
  const keyboard = startKeyboard();
  keyboard.phone.setEntry(
    "shared",
    "settings",
    '{"version":1,"heightPct":140}',
  );
  tapKeys(keyboard, "a");
  expect(keyboard.phone.drawing.height).toBe(280);
  keyboard.phone.reopenKeyboard();
  expect(keyboard.phone.drawing.height).toBe(392);
});

test("clips and recents keep their order when the clock is set back", () => {
  const keyboard = startKeyboard();
  copyText(keyboard, "first");
  tapKeys(keyboard, "emoji 😀");
  keyboard.phone.clockOffsetMs = -1e10;
  keyboard.phone.reopenKeyboard();
  copyText(keyboard, "second");
  tapKeys(keyboard, "emoji 😃");
  expect(collectResult(keyboard.phone)).toMatchObject({
    clips: ["second", "first"],
    recents: ["😃", "😀"],
  });
});

test.each([
  [20_000, 1],
  [20_001, 0],
])("a copy of %i graphemes is whole and adds %i clips", (length, clipCount) => {
  const keyboard = startKeyboard();
  const text = "e\u0301".repeat(length);
  copyText(keyboard, text);
  expect(keyboard.phone.clipboard.text).toBe(text);
  expect(collectResult(keyboard.phone).clips).toHaveLength(clipCount);
});

test("a deleted clip is not captured again", () => {
  const { phone } = startKeyboard({
    clipboard: "a",
    settings: { captureClipboard: true },
  });
  const [clipKey] = phone.stores.shared
    .keys()
    .filter((key) => key.startsWith("clip:"));
  expect(readEntry(phone, "shared", clipKey).text).toBe("a");
  phone.setEntry("shared", clipKey, null);
  phone.reopenKeyboard();
  expect(collectResult(phone).clips).toEqual([]);
});
