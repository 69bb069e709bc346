import {
  createMacro,
  createMacros,
  FAMILY_EMOJI,
  listTriggers,
  seedList,
} from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import {
  deleteMacro,
  restoreMacro,
  saveMacro,
} from "@/features/Macros/services/macroRecords";
import { readMacros } from "@/records/macros";

let store: MemoryStore;
beforeEach(() => {
  store = new MemoryStore();
});

const saveDraft = (trigger: string, expansion = "text", macroId?: string) =>
  saveMacro(store, intlGraphemes, createMacro(trigger, expansion), macroId);

describe("triggers", () => {
  test.each([
    ["spaces and a line break", " sig \r\n"],
    ["no-break spaces", "\u00a0sig\u00a0"],
    ["zero-width marks", "\ufeff\u202asig\u202c\u200b"],
  ])("trims surrounding %s", (_name, trigger) => {
    saveDraft(trigger);
    expect(listTriggers(store)).toEqual(["sig"]);
  });

  test.each([
    ["16 family emoji", FAMILY_EMOJI.repeat(16)],
    ["16 decomposed letters", "e\u0301".repeat(16)],
    [
      "a flag that ends in tag characters",
      "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}",
    ],
    ["a property name of Object", "__proto__"],
  ])("stores %s verbatim", (_name, trigger) => {
    saveDraft(trigger);
    expect(listTriggers(store)).toEqual([trigger]);
  });

  test.each([
    ["  ", "Trigger can't be empty."],
    ["my sig", "Trigger can't contain spaces."],
    ["my\u00a0sig", "Trigger can't contain spaces."],
    ["my\u200bsig", "Trigger can't contain invisible characters."],
    ["\u3164", "Trigger can't contain invisible characters."],
    ["\u2800", "Trigger can't contain invisible characters."],
    ["\ufe0f", "Trigger can't contain invisible characters."],
    ["a".repeat(17), "Trigger can be at most 16 characters."],
    ["a\ud83d", "Trigger has a broken character, probably half of an emoji."],
  ])("rejects %j", (trigger, error) => {
    expect(saveDraft(trigger)).toEqual({
      status: "invalid",
      errors: { trigger: error, expansion: null },
    });
    expect(store.keys()).toEqual([]);
  });

  test.each([
    ["an enabled macro", createMacro("sig"), "sig"],
    ["a disabled macro", { ...createMacro("sig"), enabled: false }, "sig"],
    ["its composed form", createMacro("\u00e9"), "e\u0301"],
  ])("rejects a conflict with %s", (_name, macro, trigger) => {
    seedList(store, "macros", [macro]);
    expect(saveDraft(trigger)).toMatchObject({
      errors: { trigger: "Trigger already used." },
    });
  });

  test("uniqueness is case-sensitive", () => {
    saveDraft("sig");
    saveDraft("Sig");
    expect(listTriggers(store)).toEqual(["Sig", "sig"]);
  });
});

describe("expansions", () => {
  test.each([
    ["outer whitespace", "  a\r\n\tb "],
    ["only whitespace", "    "],
    ["2,000 family emoji", FAMILY_EMOJI.repeat(2_000)],
  ])("stores %s verbatim", (_name, expansion) => {
    saveDraft("a", expansion);
    expect(readMacros(store).items[0].expansion).toBe(expansion);
  });

  test.each([
    ["empty text", "", "can't be empty"],
    ["2,001 characters", "a".repeat(2_001), "at most 2,000 characters"],
    [
      "one huge grapheme",
      `a${"\u0301".repeat(40_000)}`,
      "at most 2,000 characters",
    ],
    ["an unpaired surrogate", "a\udc00b", "broken character"],
  ])("rejects %s", (_name, expansion, cause) => {
    expect(saveDraft("a", expansion)).toMatchObject({
      errors: { expansion: expect.stringContaining(cause) },
    });
  });
});

test("an edit keeps the macro's index, id and creation time", () => {
  const macros = createMacros(3);
  seedList(store, "macros", macros);
  saveDraft("m1", "edited", "id-m1");
  expect(readMacros(store).items[1]).toEqual({
    ...macros[1],
    expansion: "edited",
    updatedAt: expect.any(String),
  });
});

describe("with 200 macros", () => {
  beforeEach(() => seedList(store, "macros", createMacros(200)));

  test("another is refused", () => {
    expect(saveDraft("extra")).toEqual({ status: "macroLimit" });
  });

  test("one can be edited", () => {
    expect(saveDraft("renamed", "text", "id-m7")).toEqual({ status: "saved" });
  });

  test("a restore cannot exceed the limit", () => {
    const deleted = deleteMacro(store, "id-m0")!;
    saveDraft("extra");
    expect(restoreMacro(store, deleted)).toEqual({
      message: expect.stringContaining("at most 200 macros"),
    });
  });
});

test("a restore returns a macro to its index", () => {
  seedList(store, "macros", createMacros(3));
  restoreMacro(store, deleteMacro(store, "id-m1")!);
  expect(readMacros(store).items).toEqual(createMacros(3));
});

test("a restore is refused if the trigger has been reused", () => {
  seedList(store, "macros", createMacros(1));
  const deleted = deleteMacro(store, "id-m0")!;
  saveDraft("m0");
  expect(restoreMacro(store, deleted)).toEqual({
    message: expect.stringContaining("Not restored"),
  });
});
