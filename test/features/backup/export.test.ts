import {
  createMacro,
  createMacros,
  createRemap,
  FAMILY_EMOJI,
  listTriggers,
  seedList,
} from "@test/fixtures/records";
import storeVersion1 from "@test/fixtures/storeVersion1.json";
import { MemoryStore } from "@test/standIns/memoryStore";
import {
  createStandInServices,
  type StandInServices,
} from "@test/standIns/services";
import * as fc from "fast-check";

import { decodeBlock } from "@/features/Backup/services/backupBlock";
import { saveMacro } from "@/features/Macros/services/macroRecords";
import { DEFAULT_SETTINGS } from "@/schema/settings";

import {
  exportParts,
  importText,
  parseText,
  readContent,
} from "./backupHelpers";

const createFullPhone = () =>
  createStandInServices({ store: new MemoryStore(storeVersion1.shared) });

const createPhoneWithMacros = (macros: unknown[]) => {
  const services = createStandInServices();
  seedList(services.store, "macros", macros);
  return services;
};

const expectRoundTrip = (source: StandInServices) => {
  const target = createStandInServices();
  for (const part of exportParts(source)) {
    expect(part.length).toBeLessThanOrEqual(200_000);
    importText(target, part);
  }
  expect(readContent(target)).toEqual(readContent(source));
};

test("settings, macros, remaps and calibration survive a round trip", () => {
  expectRoundTrip(createFullPhone());
});

test("a backup holds no clips", () => {
  expect(decodeBlock(exportParts(createFullPhone())[0])).not.toMatch(
    /ssh deploy|line one/,
  );
});

test("every macro that the editor accepts survives a round trip", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      ...'"\\{}[]>*_` \n\r\t\0\u00a0\u2028\ufeff“”',
      FAMILY_EMOJI,
    ),
  );
  const draft = fc.record({
    trigger: fc.string({ unit, maxLength: 3 }),
    expansion: fc.string({ unit, minLength: 1, maxLength: 30 }),
    enabled: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(draft), (drafts) => {
      const source = createStandInServices();
      for (const item of drafts)
        saveMacro(source.store, source.graphemes, item);
      expectRoundTrip(source);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a macro whose expansion is a backup survives a round trip", () => {
  const [backupText] = exportParts(createStandInServices());
  expectRoundTrip(createPhoneWithMacros([createMacro("backup", backupText)]));
});

test.each([
  ["letters", 200, "a"],
  ["control characters", 200, "\u0001"],
  ["family emoji", 20, FAMILY_EMOJI],
  ["the largest graphemes", 3, `*${"\u200d".repeat(15)}`],
])(
  "2,000-character macros of %s survive in parts",
  (_name, count, grapheme) => {
    expectRoundTrip(
      createPhoneWithMacros(createMacros(count, grapheme.repeat(2_000))),
    );
  },
);

test("each part imports alone", () => {
  const source = createPhoneWithMacros(createMacros(200, "a".repeat(2_000)));
  const triggersByPart = exportParts(source).map((part) => {
    const target = createStandInServices();
    importText(target, part);
    return listTriggers(target.store);
  });
  expect(triggersByPart).toHaveLength(4);
  expect(triggersByPart.flat()).toEqual(listTriggers(source.store));
});

test("corrupt settings are not exported as the defaults", () => {
  const source = createFullPhone();
  source.store.set("settings", '{"version":1,"lay');
  expect(parseText(exportParts(source)[0]).settings).toEqual({});
});

test("a backup carries every declared setting", () => {
  const [text] = exportParts(createStandInServices());
  expect(parseText(text).settings).toEqual(DEFAULT_SETTINGS);
});

test("remaps of keys that other panels repeat survive a backup", () => {
  const services = createStandInServices();
  const remaps = [..."1234567890,."].map((keyId) => createRemap(keyId, "ä"));
  seedList(services.store, "remaps", remaps);
  expectRoundTrip(services);
});
