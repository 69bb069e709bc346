import catalog from "@/keyboard/config/emojiCatalog.json";
import { isKeyOutput } from "@/records/remaps";
import { LAYOUTS } from "@/schema/settings";

import { buildEmojiCatalog } from "../../scripts/resources/emojiCatalog";
import { intlGraphemes } from "../standIns/graphemes";
import { type Keyboard, startKeyboard } from "./keyboard";

const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) =>
  String.fromCharCode(32 + index),
).join("");

const findMissing = (expected: string, actual: string) =>
  [...expected].filter((character) => !actual.includes(character));

const listCharacterKeys = ({ phone }: Keyboard) =>
  phone.drawing.keys.filter(({ id }) => id.length === 1);

const listPopupCharacters = (...keyIds: string[]) => {
  const keyboard = startKeyboard();
  const { phone, driver } = keyboard;
  for (const keyId of keyIds) driver.tapKey(keyId);
  for (const { id, actions } of listCharacterKeys(keyboard)) {
    for (const actionIndex of actions.keys())
      phone.sendEvent({ type: "activateKey", keyId: id, actionIndex });
  }
  return phone.field.before;
};

describe.each(LAYOUTS)("on %s", (layout) => {
  test.each([5, 6])(
    "every printable ASCII character is one touch in %i rows",
    (rowMode) => {
      const keyboard = startKeyboard({ settings: { layout, rowMode } });
      keyboard.driver.tapKey("space");
      for (const { id } of listCharacterKeys(keyboard)) {
        for (const dy of [0, 24, -24]) keyboard.driver.swipeKey(id, [0, dy]);
      }
      expect(findMissing(PRINTABLE_ASCII, keyboard.phone.field.before)).toEqual(
        [],
      );
    },
  );
});

test("the symbols panel has a key for every ASCII symbol", () => {
  const keyboard = startKeyboard();
  keyboard.driver.tapKey("symbols");
  const keyIds = listCharacterKeys(keyboard).map(({ id }) => id);
  expect(
    findMissing(PRINTABLE_ASCII.replace(/[ a-z]/gi, ""), keyIds.join("")),
  ).toEqual([]);
});

test("the symbols panel has the common currency, maths and typographic symbols", () => {
  expect(
    findMissing(
      "€£¥¢₹±×÷≠≤≥≈∞°§¶•…–—©®™«»“”‘’",
      listPopupCharacters("symbols"),
    ),
  ).toEqual([]);
});

test.each([
  ["French", "àâæçéèêëîïôœùûüÿÀÇÉŒŸ"],
  ["German", "äöüßÄÖÜ"],
  ["Spanish", "áéíñóúü¿¡Ñ"],
  ["Portuguese", "áâãàçéêíóôõúªºÃÕ"],
  ["Italian", "àèéìíîòóùúÈ"],
  ["the Nordic languages", "åäöæøáðéíóúýþÅÆØÐÞ"],
  ["Polish", "ąćęłńóśźżĄŁŻ"],
  ["Czech", "áčďéěíňóřšťúůýžČŘŮ"],
  ["Turkish", "çğıİöşüâîûĞŞ"],
])("the popups cover %s", (_, letters) => {
  expect(
    findMissing(
      letters,
      listPopupCharacters() + listPopupCharacters("shift", "shift"),
    ),
  ).toEqual([]);
});

test("the committed emoji catalogue is up to date", () => {
  expect(catalog).toEqual(buildEmojiCatalog());
});

test("every emoji in the catalogue can be stored as a recent", () => {
  const allEmoji = catalog.flat().flatMap((entry) => entry.split(" "));
  expect(
    allEmoji.filter((emoji) => !isKeyOutput(intlGraphemes, emoji)),
  ).toEqual([]);
});
