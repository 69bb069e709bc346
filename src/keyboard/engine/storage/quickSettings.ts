import { NOTICES } from "@/keyboard/config/parameters/strings";
import {
  formatTimestamp,
  type JsonObject,
  readRecord,
  RECORD_KEYS,
  type StoredRecord,
  toJsonObject,
  toText,
  writeRecord,
} from "@/records/record";
import {
  parseSettings,
  type Settings,
  writeSettings,
} from "@/records/settings";
import type { SharedStore } from "@/services/sharedStore";

import { getSharedStore } from "../policy";
import { type Environment, getEpochMs } from "../environment";
import type { Output } from "../output";

// The local `quickSettings` record has `values`, the settings changed on the
// keyboard, and `pending`, the timestamps of those not yet in the shared store.

type QuickSettingName = "layout" | "rowMode" | "heightPct" | "raw";

/** Leaves a damaged record for the app to repair. */
const writeSharedSettings = (
  store: SharedStore,
  record: StoredRecord,
  changes: JsonObject,
  epochMs: number,
): boolean =>
  record.status !== "damaged" &&
  writeSettings(store, record, changes, formatTimestamp(epochMs));

/** Returns the settings in effect, after merging newer pending changes. */
export const loadSettings = (
  localStore: SharedStore,
  sharedStore: SharedStore | null,
  epochMs: number,
): Settings => {
  const local = readRecord(localStore, RECORD_KEYS.quickSettings);
  const values = toJsonObject(local.fields.values);
  if (sharedStore === null) return parseSettings(values);

  const shared = readRecord(sharedStore, RECORD_KEYS.settings);
  const changedAt = toJsonObject(shared.fields.changedAt);
  const pending = toJsonObject(local.fields.pending);
  const changes = Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => toText(pending[name]) > toText(changedAt[name]),
    ),
  );
  const isMerged =
    Object.keys(changes).length === 0 ||
    writeSharedSettings(sharedStore, shared, changes, epochMs);
  if (isMerged && Object.keys(pending).length > 0) {
    writeRecord(localStore, local, { values, pending: {} });
  }
  return parseSettings(changes, parseSettings(shared.fields));
};

export const changeQuickSetting = (
  environment: Environment,
  output: Output,
  name: QuickSettingName,
  value: string | number | boolean,
): void => {
  const { dependencies } = environment;
  environment.settings = parseSettings({ [name]: value }, environment.settings);

  const changes = { [name]: environment.settings[name] };
  const epochMs = getEpochMs(environment);
  const sharedStore = getSharedStore(dependencies, environment.host);
  const isShared =
    sharedStore !== null &&
    writeSharedSettings(
      sharedStore,
      readRecord(sharedStore, RECORD_KEYS.settings),
      changes,
      epochMs,
    );

  const local = readRecord(dependencies.localStore, RECORD_KEYS.quickSettings);
  const values = { ...toJsonObject(local.fields.values), ...changes };
  const pending = { ...toJsonObject(local.fields.pending) };
  if (isShared) delete pending[name];
  else pending[name] = formatTimestamp(epochMs);
  const isStoredLocally = writeRecord(dependencies.localStore, local, {
    values,
    pending,
  });
  if (!isShared && !isStoredLocally) output.notice = NOTICES.saveFailed;
};
