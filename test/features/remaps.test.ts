import { listAlternates } from "@/features/Remaps/services/keyDescriptions";
import { parseDraft } from "@/features/Remaps/services/remapDraft";
import {
  deleteRemap,
  saveRemap,
} from "@/features/Remaps/services/remapRecords";
import { loadRemaps } from "@/records/recovery";
import { createRemap, formatRecord } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { createStandInServices } from "@test/standIns/services";

const parseFields = (primary: string, longPress = "") =>
  parseDraft(intlGraphemes, { primary, longPress });

describe("the primary output", () => {
  test.each(["ä", "e\u0301", "👨‍👩‍👧‍👦", "🇩🇪", "\\"])("accepts %s", (primary) => {
    expect(parseFields(primary).outputs).toEqual({ primary, longPress: [] });
  });

  test("is trimmed", () => {
    expect(parseFields(" ä\n").outputs?.primary).toBe("ä");
  });

  test.each([
    ["no text", "", "Enter one character"],
    ["a space", " ", "can't be a space"],
    ["two characters", "ab", "only one character"],
    ["two words", "a b", "only one character"],
    ["a megabyte", "x".repeat(1_000_000), "only one character"],
    ["a zero-width space", "\u200b", "invisible"],
    ["a Hangul filler", "\u3164", "invisible"],
    ["a blank Braille pattern", "\u2800", "invisible"],
    ["a lone variation selector", "\ufe0f", "invisible"],
    ["a control character", "\u0007", "invisible"],
    ["an unpaired surrogate", "\ud83d", "broken character"],
    ["a 33-unit grapheme", `e${"\u0301".repeat(32)}`, "combining marks"],
  ])("rejects %s", (_name, primary, expectedMessage) => {
    const { outputs, errors } = parseFields(primary);
    expect(outputs).toBeNull();
    expect(errors.primary).toContain(expectedMessage);
  });
});

test("an unpaired surrogate is rejected even if segmentation replaces it", () => {
  const graphemes = {
    ...intlGraphemes,
    split: (text: string) =>
      intlGraphemes.split(text.replace(/\p{Cs}/gu, "\ufffd")),
  };
  const draft = { primary: "q", longPress: "\ud83d" };
  expect(parseDraft(graphemes, draft).errors.longPress).toContain(
    "broken character",
  );
});

describe("the long-press outputs", () => {
  test.each(["ä👍🏽,", "ä 👍🏽 ,", " ä\n👍🏽, ä"])("are parsed from %j", (text) => {
    expect(parseFields("q", text).outputs?.longPress).toEqual(["ä", "👍🏽", ","]);
  });

  test("accept 8 graphemes", () => {
    expect(
      parseFields("q", "1 2 3 4 5 6 7 🇩🇪").outputs?.longPress,
    ).toHaveLength(8);
  });

  test.each(["123456789", "1 2 3 4 5 6 7 8 9 0"])("reject %j", (text) => {
    expect(parseFields("q", text).errors.longPress).toBe(
      "Enter at most 8 characters.",
    );
  });

  test("precede the key's original characters in the popup", () => {
    expect(
      listAlternates("en", "q", { primary: "ä", longPress: ["ö"] }),
    ).toEqual(["ö", "q", "`"]);
  });
});

describe("stored remaps", () => {
  const remap = {
    layout: "standard" as const,
    keyId: "q",
    primary: "ä",
    longPress: [],
  };

  const createServicesWithRemap = () => {
    const services = createStandInServices();
    saveRemap(services, remap);
    return services;
  };

  test("saving a key again replaces its remap", () => {
    const services = createServicesWithRemap();
    saveRemap(services, { ...remap, primary: "ö" });
    expect(loadRemaps(services.store, intlGraphemes).items).toMatchObject([
      { primary: "ö" },
    ]);
  });

  test("a delete keeps the same key's remap in another layout", () => {
    const services = createServicesWithRemap();
    saveRemap(services, { ...remap, layout: "coding" });
    deleteRemap(services, remap);
    expect(loadRemaps(services.store, intlGraphemes).items).toMatchObject([
      { layout: "coding" },
    ]);
  });

  test("saving the default outputs deletes the remap", () => {
    const services = createServicesWithRemap();
    saveRemap(services, { ...remap, primary: "q" });
    expect(loadRemaps(services.store, intlGraphemes).items).toEqual([]);
  });

  test("a save after a failed repair keeps the complete remaps", () => {
    const services = createStandInServices();
    const items = [createRemap("a", "å"), createRemap("b", "β")];
    services.store.set("remaps", formatRecord({ items }).slice(0, -10));
    services.store.writeFailureCount = 2;
    saveRemap(services, remap);
    expect(loadRemaps(services.store, intlGraphemes).items).toMatchObject([
      items[0],
      remap,
    ]);
  });

  test("a save after a failed read changes nothing", () => {
    const services = createServicesWithRemap();
    services.store.readFailureCount = 1;
    expect(saveRemap(services, { ...remap, keyId: "w" })).toBe("failed");
    expect(loadRemaps(services.store, intlGraphemes).items).toMatchObject([
      remap,
    ]);
  });
});
