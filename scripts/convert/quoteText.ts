import { truncateText } from "@/common/textPreview";

const MAX_QUOTED_UNITS = 40;

/** Bounds text from the file, and escapes its controls, for a message. */
export const quoteText = (text: string): string =>
  JSON.stringify(truncateText(text, MAX_QUOTED_UNITS));
