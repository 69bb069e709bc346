/** Swift's JSON parser rejects a whole record that holds one. */
export const hasUnpairedSurrogate = (text: string): boolean =>
  /\p{Cs}/u.test(text);

export const UNPAIRED_SURROGATE_MESSAGE =
  "has a broken character, probably half of an emoji";
