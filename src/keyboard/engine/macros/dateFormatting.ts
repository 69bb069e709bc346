import type { DateNames } from "@/schema/language";
import type {
  DateNameField,
  DateNumberField,
  DateOffset,
  DateToken,
} from "@/schema/template";

import {
  addMonths,
  type CalendarDate,
  divideIntegers,
  getIsoWeek,
  getWeekday,
  toCalendarDate,
  toDayNumber,
} from "./calendar";

export interface WallClock {
  epochMs: number;
  /** Added to UTC to get the local time. */
  utcOffsetMinutes: number;
}

interface LocalTime {
  dayNumber: number;
  date: CalendarDate;
  secondOfDay: number;
}

const SECONDS_PER_DAY = 86_400;
const EPOCH_DAY_NUMBER = toDayNumber({ year: 1970, month: 1, day: 1 });

/** The counts of seconds need 64 bits. */
const getLocalTime = (clock: WallClock, offset: DateOffset): LocalTime => {
  const currentSeconds =
    EPOCH_DAY_NUMBER * SECONDS_PER_DAY +
    divideIntegers(clock.epochMs, 1_000) +
    clock.utcOffsetMinutes * 60;
  const currentDay = divideIntegers(currentSeconds, SECONDS_PER_DAY);
  const dayOffset =
    addMonths(currentDay, offset.months) - currentDay + offset.days;
  const seconds = currentSeconds + dayOffset * SECONDS_PER_DAY + offset.seconds;
  const dayNumber = divideIntegers(seconds, SECONDS_PER_DAY);
  return {
    dayNumber,
    date: toCalendarDate(dayNumber),
    secondOfDay: seconds % SECONDS_PER_DAY,
  };
};

const getNumber = (
  { dayNumber, date, secondOfDay }: LocalTime,
  field: DateNumberField,
): number => {
  const hour = divideIntegers(secondOfDay, 3_600);
  switch (field) {
    case "year":
      return date.year;
    case "yearOfCentury":
      return date.year % 100;
    case "month":
      return date.month;
    case "isoWeek":
      return getIsoWeek(dayNumber);
    case "day":
      return date.day;
    case "hour24":
      return hour;
    case "hour12":
      return ((hour + 11) % 12) + 1;
    case "minute":
      return divideIntegers(secondOfDay, 60) % 60;
    case "second":
      return secondOfDay % 60;
  }
};

const getName = (
  { months, weekdays, dayPeriods }: DateNames,
  { dayNumber, date, secondOfDay }: LocalTime,
  field: DateNameField,
): string => {
  switch (field) {
    case "shortMonth":
      return months.short[date.month - 1];
    case "month":
      return months.long[date.month - 1];
    case "standaloneMonth":
      return months.standaloneLong[date.month - 1];
    case "shortWeekday":
      return weekdays.short[getWeekday(dayNumber)];
    case "weekday":
      return weekdays.long[getWeekday(dayNumber)];
    case "dayPeriod":
      return dayPeriods[secondOfDay < SECONDS_PER_DAY / 2 ? 0 : 1];
  }
};

const padNumber = (value: number, minDigits: number): string =>
  String(value).padStart(minDigits, "0");

const formatUtcOffset = (offsetMinutes: number, separator: string): string => {
  const sign = offsetMinutes < 0 ? "-" : "+";
  const minutes = Math.abs(offsetMinutes);
  const hours = padNumber(divideIntegers(minutes, 60), 2);
  return sign + hours + separator + padNumber(minutes % 60, 2);
};

export const renderDate = (
  names: DateNames,
  clock: WallClock,
  offset: DateOffset,
  tokens: DateToken[],
): string => {
  const time = getLocalTime(clock, offset);
  const renderToken = (token: DateToken): string => {
    switch (token.type) {
      case "literal":
        return token.text;
      case "number":
        return padNumber(getNumber(time, token.field), token.minDigits);
      case "name":
        return getName(names, time, token.field);
      case "utcOffset":
        return formatUtcOffset(clock.utcOffsetMinutes, token.separator);
    }
  };
  return tokens.map(renderToken).join("");
};
