import { formatTimestamp } from "@/records/record";

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupSection,
  MAX_PART_UNITS,
  SECTIONS,
} from "./backupFormat";
import { assertReadable, type StoredBackup } from "./storedBackup";

/** The smallest piece that a part can hold: one list item or one object. */
interface Entry {
  section: BackupSection;
  json: string;
}

/** Upper bounds on a part's header and on the separator before an entry. */
const HEADER_UNITS = 500;
const SEPARATOR_UNITS = 6;

/**
 * What messengers and mail rewrite: formatting marks, curly quotes, invisible
 * characters, and any whitespace other than a single space.
 */
const REWRITTEN_CHARACTERS = /[*_~`“”\p{Cf}]|\|{2,}|[^\S ]| {2,}/gu;

const escapeUnits = (text: string): string => {
  let escaped = "";
  for (let index = 0; index < text.length; index += 1) {
    escaped += `\\u${text.charCodeAt(index).toString(16).padStart(4, "0")}`;
  }
  return escaped;
};

const createEntry = (section: BackupSection, value: object): Entry => ({
  section,
  json: JSON.stringify(value).replace(REWRITTEN_CHARACTERS, escapeUnits),
});

const listEntries = ({
  settings,
  calibration,
  remaps,
  macros,
}: Backup): Entry[] => [
  createEntry("settings", settings),
  ...(calibration ? [createEntry("calibration", calibration)] : []),
  ...remaps.map((remap) => createEntry("remaps", remap)),
  ...macros.map((macro) => createEntry("macros", macro)),
];

const splitIntoParts = (entries: Entry[]): Entry[][] => {
  const parts: Entry[][] = [];
  let freeUnits = 0;
  for (const entry of entries) {
    const units = entry.json.length + SEPARATOR_UNITS;
    if (units > freeUnits) {
      parts.push([]);
      freeUnits = MAX_PART_UNITS - HEADER_UNITS;
    }
    parts[parts.length - 1].push(entry);
    freeUnits -= units;
  }
  return parts;
};

const formatPart = (header: object, entries: Entry[]): string => {
  const members = Object.entries(header).map(
    ([name, value]) => `"${name}": ${JSON.stringify(value)}`,
  );
  for (const section of new Set(entries.map((entry) => entry.section))) {
    const json = entries
      .filter((entry) => entry.section === section)
      .map((entry) => entry.json)
      .join(",\n    ");
    const isList = section === "macros" || section === "remaps";
    members.push(`"${section}": ${isList ? `[\n    ${json}\n  ]` : json}`);
  }
  return `{\n  ${members.join(",\n  ")}\n}`;
};

/**
 * Returns the backup as parts of at most MAX_PART_UNITS that each import
 * alone. Throws a BackupError rather than omit a record that it cannot read.
 */
export const formatBackup = (stored: StoredBackup): string[] => {
  assertReadable(stored, SECTIONS);
  // Damaged settings parse as the defaults, which the user never chose.
  const settings =
    stored.records.settings.status === "damaged" ? {} : stored.settings;
  const exportedAt = formatTimestamp(Date.now());
  return splitIntoParts(listEntries({ ...stored, settings })).map(
    (entries, index, parts) =>
      formatPart(
        {
          format: BACKUP_FORMAT,
          version: BACKUP_VERSION,
          exportedAt,
          part: index + 1,
          partCount: parts.length,
        },
        entries,
      ),
  );
};
