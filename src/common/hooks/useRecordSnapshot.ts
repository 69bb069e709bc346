import { useState } from "react";

import { useRecord } from "@/context/RecordsContext";
import type { Records } from "@/context/recordStores";

import { isContentKnown } from "../storedRecords";

/**
 * Returns the first readable state of a record. An editor starts from it, so
 * that a failed reload can't unmount the form and lose its draft.
 */
export const useRecordSnapshot = <Name extends "macros" | "remaps">(
  name: Name,
): Records[Name] => {
  const current = useRecord(name);
  const [snapshot, setSnapshot] = useState(current);
  if (!isContentKnown(snapshot) && snapshot !== current) setSnapshot(current);
  return snapshot;
};
