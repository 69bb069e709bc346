import { addClip } from "@/records/clips";
import { CURSOR_MARK } from "@/records/macros";
import { formatTimestamp } from "@/records/record";
import {
  loadMacros,
  loadRemaps,
  saveMacros,
  saveRemaps,
} from "@/records/recovery";
import { LIMITS } from "@/schema/limits";
import type { KeyRemap, Macro } from "@/schema/records";
import type { Services } from "@/services/services";

const SAMPLE_EXPANSIONS: Record<string, string> = {
  ";sig": "Best regards,\nAda",
  "@@": "ada@example.com",
  ";log": `console.log(${CURSOR_MARK});`,
  ";gc": `git commit -m "${CURSOR_MARK}"`,
  ";date": "{{date}}",
  ";todo": "- [ ]",
  ";lgtm": "Looks good to me 👍",
};

const SAMPLE_CLIPS = [
  "The second draft is due on Friday.",
  "https://example.com/docs/getting-started",
  "git log --oneline --graph --decorate",
];

const addSampleMacros = ({ store }: Services, timestamp: string): void => {
  const loaded = loadMacros(store);
  const { items } = loaded;
  const samples = Object.entries(SAMPLE_EXPANSIONS)
    .filter(([trigger]) => !items.some((macro) => macro.trigger === trigger))
    .slice(0, Math.max(0, LIMITS.macroCount - items.length))
    .map(([trigger, expansion]): Macro => ({
      id: `${timestamp}:${trigger}`,
      trigger,
      expansion,
      enabled: true,
      immediate: false,
      propagateCase: false,
      variables: expansion.includes("{{"),
      template: "",
      checksum: 0,
      createdAt: timestamp,
      updatedAt: timestamp,
    }));
  saveMacros(store, loaded, [...items, ...samples]);
};

const addSampleRemap = (
  { store, graphemes }: Services,
  timestamp: string,
): void => {
  const loaded = loadRemaps(store, graphemes);
  if (loaded.items.length > 0) return;
  const sample: KeyRemap = {
    id: "standard:l",
    layout: "standard",
    keyId: "l",
    primary: "l",
    longPress: ["λ", "→"],
    updatedAt: timestamp,
  };
  saveRemaps(store, loaded, [sample]);
};

/** Adds sample records and keeps the existing ones. */
export const addSampleData = (services: Services, epochMs: number): void => {
  addSampleMacros(services, formatTimestamp(epochMs));
  addSampleRemap(services, formatTimestamp(epochMs));
  for (const text of SAMPLE_CLIPS) {
    addClip(services.store, services.graphemes, text, epochMs);
  }
};
