import * as fc from "fast-check";

import { LAYOUTS } from "@/schema/settings";

import { Random } from "../fuzz/random";
import { runRandomActions, startRandomPhone } from "../fuzz/session";
import { TOUCH_ACTIONS } from "../fuzz/touchActions";
import { TypeScriptRunner } from "../replay/typescriptRunner";
import { intlGraphemes } from "../standIns/graphemes";
import { startKeyboard } from "./keyboard";

const PARAMETERS = { seed: 1, numRuns: 40 };

// The simulated field throws if an effect erases text other than it names.
test("a touch stream erases only seen text, splits no grapheme and leaves no timer", () => {
  fc.assert(
    fc.property(fc.noShrink(fc.nat()), (seed) => {
      const random = new Random(seed);
      const phone = startRandomPhone(random, new TypeScriptRunner());
      runRandomActions(random, phone, TOUCH_ACTIONS);
      for (const pointerId of [0, 1, 2])
        phone.sendEvent({ type: "touchCancel", pointerId });
      phone.advanceTime(60_000);

      const { before, selected, after } = phone.field;
      expect([before, selected, after].flatMap(intlGraphemes.split)).toEqual(
        intlGraphemes.split(before + selected + after),
      );
      expect(phone.field.getText()).not.toMatch(/\p{Cs}/u);
      expect(phone.wakeTime).toBeNull();
    }),
    PARAMETERS,
  );
});

test("taps in the middle half of keys type those keys under any calibration", () => {
  const keyId = fc.constantFrom(..."abcdefghijklmnopqrstuvwxyz0123456789.");
  const createOffset = (max: number) =>
    fc.integer({ min: -max, max }).map((percent) => percent / 100);
  const scenarios = fc.record({
    settings: fc.record({
      layout: fc.constantFrom(...LAYOUTS),
      rowMode: fc.constantFrom(5, 6),
      heightPct: fc.integer({ min: 75, max: 140 }),
    }),
    calibration: fc.dictionary(
      keyId,
      fc.record({
        dx: createOffset(100),
        dy: createOffset(100),
        n: fc.nat(200),
      }),
    ),
  });
  const tapLists = fc.array(
    fc.tuple(keyId, createOffset(25), createOffset(25)),
    { minLength: 40 },
  );
  fc.assert(
    fc.property(scenarios, tapLists, (scenario, taps) => {
      const { phone, driver } = startKeyboard(scenario);
      for (const [id, dx, dy] of taps) driver.tapKey(id, [dx, dy]);
      expect(phone.field.before).toBe(taps.map(([id]) => id).join(""));
    }),
    PARAMETERS,
  );
});
