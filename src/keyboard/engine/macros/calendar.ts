// The Gregorian calendar in integers. A day number counts from 0001-01-01, a
// Monday, so no operand of a division is negative.

export interface CalendarDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const divideIntegers = (dividend: number, divisor: number): number =>
  Math.trunc(dividend / divisor);

/** Counts the leap years up to and including `year`. */
const countLeapYears = (year: number): number =>
  divideIntegers(year, 4) -
  divideIntegers(year, 100) +
  divideIntegers(year, 400);

const getMonthLength = (year: number, month: number): number =>
  MONTH_LENGTHS[month - 1] +
  (month === 2 ? countLeapYears(year) - countLeapYears(year - 1) : 0);

export const toDayNumber = ({ year, month, day }: CalendarDate): number => {
  let dayNumber = (year - 1) * 365 + countLeapYears(year - 1) + day - 1;
  for (let earlierMonth = 1; earlierMonth < month; earlierMonth += 1)
    dayNumber += getMonthLength(year, earlierMonth);
  return dayNumber;
};

const getYearStart = (year: number): number =>
  toDayNumber({ year, month: 1, day: 1 });

export const toCalendarDate = (dayNumber: number): CalendarDate => {
  let year = divideIntegers(dayNumber, 366) + 1;
  while (getYearStart(year + 1) <= dayNumber) year += 1;
  let month = 1;
  let day = dayNumber - getYearStart(year) + 1;
  while (day > getMonthLength(year, month)) {
    day -= getMonthLength(year, month);
    month += 1;
  }
  return { year, month, day };
};

/** Clamps the day to the length of the resulting month. */
export const addMonths = (dayNumber: number, monthCount: number): number => {
  const date = toCalendarDate(dayNumber);
  const monthIndex = date.year * 12 + date.month - 1 + monthCount;
  const year = divideIntegers(monthIndex, 12);
  const month = (monthIndex % 12) + 1;
  const day = Math.min(date.day, getMonthLength(year, month));
  return toDayNumber({ year, month, day });
};

/** Sunday is 0. */
export const getWeekday = (dayNumber: number): number => (dayNumber + 1) % 7;

/** An ISO 8601 week starts on Monday and belongs to the year of its Thursday. */
export const getIsoWeek = (dayNumber: number): number => {
  const thursday = dayNumber - (dayNumber % 7) + 3;
  const yearStart = getYearStart(toCalendarDate(thursday).year);
  return divideIntegers(thursday - yearStart, 7) + 1;
};
