import { compileMacro } from "@/records/macroTemplate";
import { RECORD_KEYS } from "@/schema/records";

import type { Scenario } from "./scenario";
import type { SimulatedPhone } from "./simulatedPhone";

const updatedAt = "2026-01-01T00:00:00.000Z";

/** Writes a scenario's records in version 1, then its raw entries. */
export const seedStores = (
  phone: SimulatedPhone,
  scenario: Partial<Scenario>,
) => {
  const { settings, macros, remaps, calibration, stores } = scenario;
  const setRecord = (key: string, fields: object) =>
    phone.setEntry("shared", key, JSON.stringify({ version: 1, ...fields }));

  if (settings) setRecord(RECORD_KEYS.settings, { updatedAt, ...settings });
  if (macros) {
    const defaults = { enabled: true, createdAt: updatedAt, updatedAt };
    const items = macros.map((macro, index) => ({
      id: `macro-${index}`,
      ...defaults,
      ...(macro.variables && compileMacro({ ...macro, variables: true })),
      ...macro,
    }));
    setRecord(RECORD_KEYS.macros, { items });
  }
  if (remaps) {
    const items = remaps.map((remap, index) => ({
      id: `remap-${index}`,
      longPress: [],
      updatedAt,
      ...remap,
    }));
    setRecord(RECORD_KEYS.remaps, { items });
  }
  if (calibration) {
    const items = Object.entries(calibration).map(([keyId, offset]) => ({
      keyId,
      ...offset,
    }));
    setRecord(RECORD_KEYS.calibration, { items });
  }
  for (const store of ["shared", "local"] as const) {
    for (const [key, value] of Object.entries(stores?.[store] ?? {})) {
      phone.setEntry(
        store,
        key,
        typeof value === "string" ? value : JSON.stringify(value),
      );
    }
  }
};
