import { alignToCodePoint } from "@/records/characters";

const takeStart = (text: string, unitCount: number): string =>
  text.slice(0, alignToCodePoint(text, unitCount));

const takeEnd = (text: string, unitCount: number): string =>
  text.slice(alignToCodePoint(text, text.length - unitCount));

/** Bounds the text that a row lays out; `numberOfLines` only bounds drawing. */
export const truncateText = (text: string, maxUnits: number): string =>
  text.length > maxUnits ? `${takeStart(text, maxUnits)}…` : text;

/** Keeps both ends, because links from one site differ only at the end. */
export const truncateMiddle = (text: string, maxUnits: number): string =>
  text.length > maxUnits
    ? `${takeStart(text, maxUnits / 2)}…${takeEnd(text, maxUnits / 2)}`
    : text;

const formatWhitespace = (whitespace: string): string =>
  whitespace
    .replace(/\r\n?|\n/g, "↵")
    .replaceAll("\t", "⇥")
    .replace(/\s/g, "␣");

/** Replaces leading and trailing whitespace with visible symbols. */
export const revealOuterWhitespace = (text: string): string => {
  const start = text.length - text.trimStart().length;
  const content = text.trim();
  const trailing = text.slice(start + content.length);
  return `${formatWhitespace(text.slice(0, start))}${content}${formatWhitespace(trailing)}`;
};

export const formatOneLine = (text: string): string =>
  revealOuterWhitespace(text).replace(/\r\n?|\n/g, " ↵ ");
