import { type Season, type Weekday, WEEKDAYS, type WeeklyHours } from '@wayside/core';

function createHours(weekdays: readonly Weekday[], ...intervals: [string, string][]): WeeklyHours {
  const dailyHours = intervals.map(([open, close]) => ({ open, close }));
  return Object.fromEntries(weekdays.map((weekday) => [weekday, dailyHours]));
}

export const HOURS = {
  allDay: createHours(WEEKDAYS, ['00:00', '24:00']),
  daytime: createHours(WEEKDAYS, ['08:00', '18:00']),
  extended: createHours(WEEKDAYS, ['06:00', '21:00']),
  mornings: createHours(['0', '3', '4', '5', '6'], ['07:00', '11:00']),
  split: createHours(WEEKDAYS, ['08:00', '12:00'], ['15:00', '19:00']),
  exceptSunday: createHours(['1', '2', '3', '4', '5', '6'], ['09:00', '17:00']),
  weekends: createHours(['0', '6'], ['09:00', '16:00']),
  overnight: createHours(['4', '5', '6'], ['16:00', '01:00']),
};

/** `start` and `end` are `MM-DD`. The year of a season is ignored. */
function createSeason(start: string, end: string): Season {
  return { seasonStart: `2000-${start}`, seasonEnd: `2000-${end}` };
}

export const SEASONS = {
  yearRound: { seasonStart: null, seasonEnd: null },
  sugaring: createSeason('02-20', '04-30'),
  spring: createSeason('04-01', '06-10'),
  earlySummer: createSeason('06-05', '07-20'),
  summer: createSeason('07-01', '09-30'),
  growing: createSeason('05-01', '10-31'),
  harvest: createSeason('09-01', '11-15'),
  storage: createSeason('09-01', '03-31'),
  winter: createSeason('11-01', '03-31'),
};
