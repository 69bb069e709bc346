import { KEYBOARD_RESOURCES } from "@/keyboard/config/resources";
import {
  capitalize,
  toLowerCase,
  toUpperCase,
} from "@/keyboard/engine/languages/casing";

const { loadLanguage } = KEYBOARD_RESOURCES;

test.each([
  ["en", "izmir 😀", "IZMIR 😀"],
  ["tr", "ılık izmir", "ILIK İZMİR"],
  ["de", "straße", "STRASSE"],
  ["el", "Άλλη οδός", "ΑΛΛΗ ΟΔΟΣ"],
  ["el", "Μάιος", "ΜΑΪΟΣ"],
  ["el", "πρωτεΐνη", "ΠΡΩΤΕΪΝΗ"],
  ["el", "αυτή ή όχι", "ΑΥΤΗ Ή ΟΧΙ"],
  ["en", "οδός", "ΟΔΟΣ"],
  ["en", "ენა", "ენა"],
])("in %s, the upper case of %s is %s", (tag, text, expected) => {
  expect(toUpperCase(loadLanguage(tag), text)).toBe(expected);
});

test.each([
  ["tr", "ILIK İZMİR", "ılık izmir"],
  ["tr", "I\u0307Z", "iz"],
  ["en", "İZMIR", "izmir"],
  ["el", "ΣΑΣ, ΟΔΟΣ", "σας, οδος"],
  ["el", "Σ", "σ"],
])("in %s, the lower case of %s is %s", (tag, text, expected) => {
  expect(toLowerCase(loadLanguage(tag), text)).toBe(expected);
});

test.each([
  ["en", "", ""],
  ["en", "getURL", "GetURL"],
  ["tr", "izmir", "İzmir"],
  ["el", "ένα", "Ένα"],
  ["nl", "ijs", "IJs"],
  ["ka", "ენა", "ენა"],
])("in %s, %j is capitalized as %j", (tag, text, expected) => {
  expect(capitalize(loadLanguage(tag), text)).toBe(expected);
});
