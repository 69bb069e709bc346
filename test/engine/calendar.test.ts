import {
  addMonths,
  getIsoWeek,
  getWeekday,
  toCalendarDate,
  toDayNumber,
} from "@/keyboard/engine/macros/calendar";

const DAY_MS = 86_400_000;
const EPOCH_DAY_NUMBER = toDayNumber({ year: 1970, month: 1, day: 1 });

const parseDay = (isoDate: string) =>
  EPOCH_DAY_NUMBER + Date.parse(isoDate) / DAY_MS;

test("every day from 1890 to 2210 has the date and weekday that Date gives", () => {
  const mismatches: string[] = [];
  const end = parseDay("2210-01-01");
  for (
    let dayNumber = parseDay("1890-01-01");
    dayNumber < end;
    dayNumber += 1
  ) {
    const expected = new Date((dayNumber - EPOCH_DAY_NUMBER) * DAY_MS);
    const { year, month, day } = toCalendarDate(dayNumber);
    const isEqual =
      year === expected.getUTCFullYear() &&
      month === expected.getUTCMonth() + 1 &&
      day === expected.getUTCDate() &&
      getWeekday(dayNumber) === expected.getUTCDay();
    if (!isEqual) mismatches.push(expected.toISOString());
  }
  expect(mismatches).toEqual([]);
});

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-02-29", 12, "2029-02-28"],
  ["2100-03-31", -1, "2100-02-28"],
  ["2027-01-15", -1, "2026-12-15"],
  ["2027-12-15", 1, "2028-01-15"],
])("%s plus %i months is %s", (start, monthCount, expected) => {
  expect(addMonths(parseDay(start), monthCount)).toBe(parseDay(expected));
});

test.each([
  ["2027-01-03", 53],
  ["2027-01-04", 1],
  ["2024-12-29", 52],
  ["2024-12-30", 1],
  ["2026-01-01", 1],
])("%s is in ISO week %i", (isoDate, expected) => {
  expect(getIsoWeek(parseDay(isoDate))).toBe(expected);
});
