import { createCharacterKey } from "./builders";
import type { KeyDefinition } from "@/schema/keyboardConfig";

/** Each key's swipe character, followed by its accents. */
const ALTERNATES: Record<string, string> = {
  "1": "!¡¹½⅓¼",
  "2": "@²⅔",
  "3": "#³¾",
  "4": "$⁴¢¥",
  "5": "%‰",
  "6": "^",
  "7": "&§",
  "8": "*•∞",
  "9": "(",
  "0": ")",
  q: "`",
  w: "~ŵ",
  e: "€éèêëēęěė",
  r: "£ř®",
  t: "°ťþț™",
  y: "+ýÿ",
  u: "=üúùûůűū",
  i: "|íìîïıİī",
  o: "\\öóòôõøœőº",
  p: '"“”„«»',
  a: "…äáàâãåæąăª",
  s: "—ßśšşș–",
  d: "[ďð",
  f: "]",
  g: "{ğ",
  h: "}",
  j: ";",
  k: ":",
  l: "'łľ‘’",
  z: "<žźż",
  x: ">×",
  c: "_çćč©",
  v: "-",
  b: "/",
  n: ",ñńň",
  m: "?¿",
  ".": ",?!:…",
  ",": ";",
  "[": "<",
  "]": ">",
  "\\": "|",
  "/": "?",
  ";": ":",
  "=": "+",
  "{": "(",
  "}": ")",
  "-": "_",
};

export const createMainKey = (character: string): KeyDefinition => ({
  ...createCharacterKey(character, ALTERNATES[character]),
  isRemappable: true,
});

export const createMainKeys = (characters: string): KeyDefinition[] =>
  [...characters].map(createMainKey);

/** `groups` lists keys by spaces, each as its character and its alternates. */
export const createSymbolKeys = (groups: string): KeyDefinition[] =>
  groups
    .split(" ")
    .map((group) => createCharacterKey(group[0], group.slice(1)));
