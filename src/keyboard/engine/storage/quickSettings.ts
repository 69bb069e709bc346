import { NOTICES } from "@/keyboard/config/parameters/strings";
import { type JsonObject, toJsonObject, toText } from "@/records/json";
import {
  formatTimestamp,
  readRecord,
  type StoredRecord,
  writeRecord,
} from "@/records/record";
import { parseSettings, readSettings, writeSettings } from "@/records/settings";
import { RECORD_KEYS } from "@/schema/records";
import type { SettingName, Settings } from "@/schema/settings";
import type { SharedStore } from "@/services/sharedStore";

import { type Environment, getEpochMs } from "../environment";
import type { Output } from "../output";
import { getSharedStore } from "../policy";

// The fields of the local `quickSettings` record, each by setting name:
// - `values`: the changes made on the keyboard that are not yet shared
// - `pending`: the timestamps of those changes
// - `seenChangedAt`: the shared `changedAt` when the keyboard last saw it

const getTimestamp = (
  record: StoredRecord,
  fieldName: string,
  name: string,
): string => toText(toJsonObject(record.fields[fieldName])[name]);

/** Whether the keyboard changed the setting `name` after the app last did. */
const isPendingNewer = (
  local: StoredRecord,
  shared: StoredRecord,
  name: string,
  now: string,
): boolean => {
  const pendingAt = getTimestamp(local, "pending", name);
  const changedAt = getTimestamp(shared, "changedAt", name);
  if (pendingAt === "") return false;
  // A change that the keyboard has seen is the older one, whatever the clock did.
  if (changedAt === getTimestamp(local, "seenChangedAt", name)) return true;
  if (changedAt === "") return true;
  // A timestamp in the future is wrong, so it loses to one in the past.
  const isPendingInFuture = pendingAt > now;
  const isChangeInFuture = changedAt > now;
  if (isPendingInFuture !== isChangeInFuture) return isChangeInFuture;
  return pendingAt > changedAt;
};

const listNewerValues = (
  local: StoredRecord,
  shared: StoredRecord,
  now: string,
): JsonObject =>
  Object.fromEntries(
    Object.entries(toJsonObject(local.fields.values)).filter(([name]) =>
      isPendingNewer(local, shared, name, now),
    ),
  );

/** Empties the local record once `shared` holds the latest of every setting. */
const clearLocalChanges = (
  localStore: SharedStore,
  local: StoredRecord,
  shared: StoredRecord,
): void => {
  const changedAt = toJsonObject(shared.fields.changedAt);
  const hasValues = Object.keys(toJsonObject(local.fields.values)).length > 0;
  const hasUnseenChange = Object.keys(changedAt).some(
    (name) =>
      toText(changedAt[name]) !== getTimestamp(local, "seenChangedAt", name),
  );
  if (!hasValues && !hasUnseenChange) return;
  writeRecord(localStore, local, {
    values: {},
    pending: {},
    seenChangedAt: changedAt,
  });
};

interface MergeResult {
  settings: Settings;
  /** False if the shared record could not take the changes. */
  isShared: boolean;
}

/** Moves the newer local changes, then `changes`, to the shared record. */
const mergeSettings = (
  localStore: SharedStore,
  sharedStore: SharedStore,
  changes: JsonObject,
  now: string,
): MergeResult => {
  const local = readRecord(localStore, RECORD_KEYS.quickSettings);
  const { record: shared, settings } = readSettings(sharedStore);
  const values = { ...listNewerValues(local, shared, now), ...changes };
  // A corrupt record is left for the app, which tells the user about it.
  const isWritable = shared.status === "valid" || shared.status === "absent";
  const hasValues = Object.keys(values).length > 0;
  const isShared =
    isWritable &&
    (!hasValues || writeSettings(sharedStore, shared, values, now) === "saved");
  if (isShared) {
    const merged = hasValues ? readSettings(sharedStore).record : shared;
    clearLocalChanges(localStore, local, merged);
  }
  return { settings: parseSettings(values, settings), isShared };
};

/** Returns the settings in effect, after merging newer pending changes. */
export const loadSettings = (
  localStore: SharedStore,
  sharedStore: SharedStore | null,
  epochMs: number,
): Settings => {
  if (sharedStore === null) {
    const local = readRecord(localStore, RECORD_KEYS.quickSettings);
    return parseSettings(toJsonObject(local.fields.values));
  }
  const now = formatTimestamp(epochMs);
  return mergeSettings(localStore, sharedStore, {}, now).settings;
};

/** Stores the change in the shared store or, failing that, in the local one. */
export const changeQuickSetting = (
  environment: Environment,
  output: Output,
  name: SettingName,
  value: unknown,
): void => {
  const { dependencies } = environment;
  const { localStore } = dependencies;
  environment.settings = parseSettings({ [name]: value }, environment.settings);

  const changes = { [name]: environment.settings[name] };
  const now = formatTimestamp(getEpochMs(environment));
  const sharedStore = getSharedStore(dependencies, environment.host);
  if (
    sharedStore !== null &&
    mergeSettings(localStore, sharedStore, changes, now).isShared
  ) {
    return;
  }

  const local = readRecord(localStore, RECORD_KEYS.quickSettings);
  const result = writeRecord(localStore, local, {
    values: { ...toJsonObject(local.fields.values), ...changes },
    pending: { ...toJsonObject(local.fields.pending), [name]: now },
  });
  if (result === "full") output.notice = NOTICES.storeFull;
  if (result === "failed") output.notice = NOTICES.saveFailed;
};
