import { readdirSync } from "node:fs";
import { join } from "node:path";

import { importText } from "@test/features/backup/backupHelpers";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";
import { startPhoneWithApp } from "@test/storage/phoneWithApp";

import { readMacros } from "@/records/macros";
import type { SharedStore } from "@/services/sharedStore";

import { formatOutput } from "../../scripts/convert/formatOutput";
import { convertText, readSample } from "./convertHelpers";

const ESPANSO_FILE = `matches:
  - trigger: ":due"
    replace: "due {{day}}: $|$ ({{link}})"
    propagate_case: true
    vars:
      - { name: day, type: date, params: { format: "%A %d %B", offset: 86400 } }
      - { name: link, type: clipboard }
`;

const convertAndImport = (store: SharedStore, text: string) => {
  const { macros } = convertText(text);
  importText({ store, graphemes: intlGraphemes }, formatOutput(macros, false));
  return macros;
};

test.each(readdirSync(join(__dirname, "samples")))(
  "every macro converted from %s is stored with its options",
  (name) => {
    const store = new MemoryStore();
    const macros = convertAndImport(store, readSample(name));
    expect(readMacros(store).items).toMatchObject(macros);
  },
);

test("the keyboard expands a converted snippet", () => {
  const { appStore, runSteps } = startPhoneWithApp({
    now: "2027-03-01T23:30:00-05:00",
    clipboard: "a.example",
  });
  convertAndImport(appStore, ESPANSO_FILE);
  expect(runSteps({ reopen: true }, { type: ":Due" }).text).toBe(
    "Due Tuesday 02 March: ‸ (a.example)",
  );
});
