import type { ExpansionBuilder } from "./expansionBuilder";

export interface Snippet {
  /** Where the user can find it, such as "line 12" or "row 3". */
  location: string;
  triggers: string[];
  /** May throw a SnippetError or a TemplateError. */
  buildExpansion: (builder: ExpansionBuilder) => void;
  enabled?: boolean;
  immediate?: boolean;
  propagateCase?: boolean;
  /** Sets the option even if no part of the expansion needs it. */
  variables?: boolean;
}

export interface SnippetFile {
  /** Completes "Read as …". */
  description: string;
  snippets: Snippet[];
  /** Sentences for the user about the file as a whole. */
  notes: string[];
}

/** Returns the elements of an array, or else `value` as the only element. */
export const toArray = (value: unknown): unknown[] => {
  if (value === undefined) return [];
  return Array.isArray(value) ? value : [value];
};
