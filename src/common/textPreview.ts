import { alignToCodePoint } from "@/records/characters";

/** Bounds the text that a row lays out; `numberOfLines` only bounds drawing. */
export const truncateText = (text: string, maxUnits: number): string =>
  text.length > maxUnits
    ? `${text.slice(0, alignToCodePoint(text, maxUnits))}…`
    : text;

/** Shows line breaks as symbols, and spaces too if there is nothing else. */
export const formatOneLine = (text: string, maxUnits: number): string => {
  const line = truncateText(text, maxUnits).replace(/\r\n?|\n/g, " ↵ ");
  return line.trim() === "" ? line.replace(/\s/g, "␣") : line;
};
