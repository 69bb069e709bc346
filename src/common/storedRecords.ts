import type { RecordStatus } from "@/schema/records";

/** True if nothing stored is missing, so an empty list really is empty. */
export const isIntact = (status: RecordStatus): boolean =>
  status === "valid" || status === "absent";

/** False if the record's content can be neither shown nor overwritten. */
export const isContentKnown = ({ status }: { status: RecordStatus }): boolean =>
  status !== "unreadable" && status !== "newer";
