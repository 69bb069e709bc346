import { readRecord, writeRecord } from "@/records/record";
import { RECORD_KEYS } from "@/schema/records";
import type { SharedStore } from "@/services/sharedStore";

/** The record exists once the user has left the Setup Guide with Continue. */
export const isFirstLaunch = (store: SharedStore): boolean =>
  readRecord(store, RECORD_KEYS.setup).status === "absent";

/** A failed write only shows the guide again at the next launch. */
export const markSetupSeen = (store: SharedStore): void => {
  const record = readRecord(store, RECORD_KEYS.setup);
  if (record.status === "absent") writeRecord(store, record, {});
};
