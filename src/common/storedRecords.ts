import type { KeyOffset } from "@/records/calibration";
import { clamp, LIMITS } from "@/records/limits";
import {
  isFiniteNumber,
  type RecordStatus,
  type StoredList,
  type StoredRecord,
} from "@/records/record";

/** True if nothing stored is missing, so an empty list really is empty. */
export const isIntact = (status: RecordStatus): boolean =>
  status === "valid" || status === "absent";

/** False if the record's content can be neither shown nor overwritten. */
export const isContentKnown = ({ status }: StoredRecord): boolean =>
  status !== "unreadable" && status !== "newer";

/** Falls back to the per-key counts if the stored total is missing. */
export const getSampleCount = ({
  record,
  items,
}: StoredList<KeyOffset>): number => {
  const { sampleCount } = record.fields;
  return isFiniteNumber(sampleCount)
    ? Math.floor(clamp(sampleCount, 0, LIMITS.counter))
    : items.reduce((sum, offset) => sum + offset.n, 0);
};
