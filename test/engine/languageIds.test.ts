import {
  listEnabledLanguages,
  parseLanguageId,
} from "@/keyboard/engine/languages/languageIds";

const listEnabledIds = (storedIds: string[], systemLanguages: string[]) =>
  listEnabledLanguages(storedIds, systemLanguages).map(({ id }) => id);

test.each([
  ["de", "de", "Deutsch"],
  ["en:qwerty", "en", "English"],
  ["en:dvorak", "en:dvorak", "English Dvorak"],
])("%s has the canonical id %s and the name %s", (storedId, id, name) => {
  expect(parseLanguageId(storedId)).toMatchObject({ id, name });
});

test.each(["", "xx", "EN", "en:", "en:russian", "ru:qwerty", "en:dvorak:x"])(
  "%j is not a language id",
  (id) => {
    expect(parseLanguageId(id)).toBeNull();
  },
);

test.each([
  ["de-AT", "de"],
  ["pt_BR", "pt"],
  ["no", "nb"],
  ["nn-NO", "nb"],
  ["tl", "fil"],
  ["iw-IL", "he"],
  ["in", "id"],
  ["sr-Cyrl-RS", "sr"],
  ["sr-Latn-RS", "hr"],
  ["fr-CA", "fr:qwerty"],
])("the system language %s enables %s after English", (tag, expectedId) => {
  expect(listEnabledIds([], [tag])).toEqual(["en", expectedId]);
});

test("unknown and repeated system languages are skipped", () => {
  expect(
    listEnabledIds([], ["zh-Hans", "", "constructor", "de-CH", "en-IN", "de"]),
  ).toEqual(["en", "de"]);
});

test("the setting's order is kept", () => {
  expect(listEnabledIds(["ru", "xx", "en"], ["de"])).toEqual(["ru", "en"]);
});
