import { addClip } from "@/records/clips";
import { LIMITS } from "@/records/limits";
import { CURSOR_MARK, type Macro, readMacros } from "@/records/macros";
import { formatTimestamp, writeRecord } from "@/records/record";
import { type KeyRemap, readRemaps } from "@/records/remaps";
import type { Services } from "@/services/services";

const SAMPLE_EXPANSIONS: Record<string, string> = {
  ";sig": "Best regards,\nAda",
  "@@": "ada@example.com",
  ";log": `console.log(${CURSOR_MARK});`,
  ";gc": `git commit -m "${CURSOR_MARK}"`,
  ";todo": "- [ ]",
  ";lgtm": "Looks good to me 👍",
};

const SAMPLE_CLIPS = [
  "The second draft is due on Friday.",
  "https://example.com/docs/getting-started",
  "git log --oneline --graph --decorate",
];

const addSampleMacros = ({ store }: Services, timestamp: string): void => {
  const { record, items } = readMacros(store);
  const samples = Object.entries(SAMPLE_EXPANSIONS)
    .filter(([trigger]) => !items.some((macro) => macro.trigger === trigger))
    .slice(0, Math.max(0, LIMITS.macroCount - items.length))
    .map(([trigger, expansion]): Macro => ({
      id: `${timestamp}:${trigger}`,
      trigger,
      expansion,
      enabled: true,
      createdAt: timestamp,
      updatedAt: timestamp,
    }));
  writeRecord(store, record, { items: [...items, ...samples] });
};

const addSampleRemap = (
  { store, graphemes }: Services,
  timestamp: string,
): void => {
  const { record, items } = readRemaps(store, graphemes);
  if (items.length > 0) return;
  const sample: KeyRemap = {
    id: "standard:l",
    layout: "standard",
    keyId: "l",
    primary: "l",
    longPress: ["λ", "→"],
    updatedAt: timestamp,
  };
  writeRecord(store, record, { items: [sample] });
};

/** Adds sample records and keeps the existing ones. */
export const addSampleData = (services: Services, epochMs: number): void => {
  addSampleMacros(services, formatTimestamp(epochMs));
  addSampleRemap(services, formatTimestamp(epochMs));
  for (const text of SAMPLE_CLIPS) {
    addClip(services.store, services.graphemes, text, epochMs);
  }
};
