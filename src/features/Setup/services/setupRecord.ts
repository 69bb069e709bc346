import { readRecord, writeRecord } from "@/records/record";
import type { SharedStore } from "@/services/sharedStore";

/** The record exists once the user has left the Setup Guide with Continue. */
const SETUP_RECORD_KEY = "setup";

export const isFirstLaunch = (store: SharedStore): boolean =>
  readRecord(store, SETUP_RECORD_KEY).status === "absent";

/** A failed write only shows the guide again at the next launch. */
export const markSetupSeen = (store: SharedStore): void => {
  const record = readRecord(store, SETUP_RECORD_KEY);
  if (record.status === "absent") writeRecord(store, record, {});
};
