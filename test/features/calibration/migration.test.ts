import { CALIBRATION_FORMAT } from "@/records/calibration";
import { readList } from "@/records/record";
import { startKeyboard } from "@test/engine/keyboard";
import { createTapKeyboard } from "@test/engine/tapKeyboard";
import { MemoryStore } from "@test/standIns/memoryStore";

const OFFSET = { dx: 0.25, dy: -0.1, n: 200 };

const formatVersion1 = (keyId?: string) =>
  JSON.stringify({ version: 1, items: [{ keyId, ...OFFSET }] });

const readVersion1 = (keyId?: string) =>
  readList(
    new MemoryStore({ calibration: formatVersion1(keyId) }),
    CALIBRATION_FORMAT,
  );

const { keys } = createTapKeyboard().layout;

test.each([..."abcdefghijklmnopqrstuvwxyz"])(
  "%s moves to its QWERTY position",
  (keyId) => {
    const { row, x } = keys.find(({ id }) => id === keyId)!.position!;
    expect(readVersion1(keyId).items).toEqual([
      { row, x: expect.closeTo(x, 6), ...OFFSET },
    ]);
  },
);

test("the spacebar moves to row 0", () => {
  expect(readVersion1("space").items).toMatchObject([{ row: 0, ...OFFSET }]);
});

test("any other key id is kept without a position", () => {
  expect(readVersion1("as").items).toMatchObject([{ row: -1, ...OFFSET }]);
});

test("an item without a key id makes the record corrupt", () => {
  expect(readVersion1()).toMatchObject({
    items: [],
    record: { status: "corrupt" },
  });
});

test("the keyboard uses a version 1 record without rewriting it", () => {
  const calibration = formatVersion1("g");
  const { phone, driver } = startKeyboard({
    field: "url",
    stores: { shared: { calibration } },
  });
  driver.tapKey("g", [0.6, 0]);
  expect(phone.field.before).toBe("g");
  expect(phone.stores.shared.get("calibration")).toBe(calibration);
});
