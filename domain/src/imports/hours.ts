import deburr from 'lodash/deburr.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';

import type { OpeningRange, TimeRange } from '../stores';
import { CellError } from './cellError';
import { expandCyclicRange, parseList } from './cells';

/** Monday first. The first name of each day is OpenStreetMap's. */
const DAY_NAMES = [
  ['mo', 'mon', 'monday', 'lun', 'lundi'],
  ['tu', 'tue', 'tues', 'tuesday', 'mar', 'mardi'],
  ['we', 'wed', 'wednesday', 'mer', 'mercredi'],
  ['th', 'thu', 'thur', 'thurs', 'thursday', 'jeu', 'jeudi'],
  ['fr', 'fri', 'friday', 'ven', 'vendredi'],
  ['sa', 'sat', 'saturday', 'sam', 'samedi'],
  ['su', 'sun', 'sunday', 'dim', 'dimanche'],
];

// A rule is a list of days, then either time ranges or "off".
const DAY = `(?:${DAY_NAMES.flat().join('|')})(?![a-z])`;
const DAYS = `${DAY}(?:[-,]${DAY})*`;
const TIME = '(?:24[:h]00|24h|(?:[01]?\\d|2[0-3])(?:[:h.][0-5]\\d|h))(?!\\d)';
const TIME_RANGE = `${TIME}-${TIME}`;
const TIME_RANGES = `${TIME_RANGE}(?:[,/ ]${TIME_RANGE})*`;
const RULE_PATTERN = new RegExp(`^(${DAYS})[ :]*(?:(${TIME_RANGES})|off)([;, ]*)`);

function normalizeHoursText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[\n|]/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/[–—]|\b(to|au|a)\b/g, '-')
    .replace(/&|\b(and|et)\b/g, ',')
    .replace(/\b(closed|ferme)\b/g, 'off')
    .replace(/ ?([-,;/]) ?/g, '$1')
    .replace(/^24\/7/, '00:00-24:00')
    .replace(/^(?=\d)/, 'mo-su ');
}

function parseDay(name: string): number {
  return DAY_NAMES.findIndex(names => names.includes(name)) + 1;
}

function parseDays(text: string): number[] {
  return text.split(',').flatMap(item => {
    const [first = '', last = first, ...extraNames] = item.split('-');
    if (extraNames.length > 0) {
      throw new CellError(item, 'isn’t a range of days. Separate single days with commas.');
    }
    return expandCyclicRange(parseDay(first), parseDay(last), 7);
  });
}

function parseTime(text: string): string {
  const [hour, minute = ''] = text.split(/[:h.]/);
  return `${String(Number(hour) % 24).padStart(2, '0')}:${minute.padStart(2, '0')}`;
}

function parseTimeRanges(text: string): TimeRange[] {
  return parseList(text, /[,/ ]/).map(item => {
    const [open = '', close = ''] = item.split('-');
    return { open: parseTime(open), close: parseTime(close) };
  });
}

function isOpenAt({ open, close }: TimeRange, time: string): boolean {
  return open <= time && (time < close || close <= open);
}

function areRangesDisjoint(firstRanges: TimeRange[], secondRanges: TimeRange[]): boolean {
  return firstRanges.every(first =>
    secondRanges.every(second => !isOpenAt(first, second.open) && !isOpenAt(second, first.open)),
  );
}

/**
 * Parses weekly hours such as `Mo-Fr 09:00-12:30,14:30-19:30; Sa 09:00-19:00`. A later rule
 * replaces a day's times where it overlaps them or says "off", and adds to them after a comma.
 */
export function parseHours(text: string): OpeningRange[] {
  const rangesByDay = new Map<number, TimeRange[]>();
  let remainingText = normalizeHoursText(text);
  let isAfterComma = false;

  while (remainingText !== '') {
    const [rule, days = '', times = '', separator] = RULE_PATTERN.exec(remainingText) ?? [];
    if (!rule) {
      throw new CellError(
        remainingText,
        'can’t be read as weekly hours. Write them like Mo-Fr 09:00-12:30,14:30-19:30; Sa 09:00-19:00, and leave out holidays and seasons.',
      );
    }
    const ranges = parseTimeRanges(times);
    for (const day of parseDays(days)) {
      const earlierRanges = rangesByDay.get(day) ?? [];
      const isAddition =
        earlierRanges.length > 0 && ranges.length > 0 && areRangesDisjoint(earlierRanges, ranges);
      if (isAddition && !isAfterComma) {
        throw new CellError(
          `${days} ${times}`,
          'could add to a day’s earlier times or replace them. Give each day’s times together, like Mo 09:00-12:30,14:30-19:30.',
        );
      }
      rangesByDay.set(day, isAddition ? [...earlierRanges, ...ranges] : ranges);
    }
    remainingText = remainingText.slice(rule.length);
    isAfterComma = separator === ',';
  }

  return sortHours(
    [...rangesByDay].flatMap(([day, ranges]) => ranges.map(range => ({ day, ...range }))),
  );
}

export function sortHours(hours: readonly OpeningRange[]): OpeningRange[] {
  return sortBy(hours, 'day', 'open');
}

/** The inverse of `parseHours`. Days with the same times share a rule. */
export function formatHours(hours: readonly OpeningRange[]): string {
  const openDays = DAY_NAMES.map(([name], index) => ({
    name: upperFirst(name),
    times: sortHours(hours)
      .filter(({ day }) => day === index + 1)
      .map(({ open, close }) => `${open}-${close}`)
      .join(','),
  })).filter(({ times }) => times !== '');

  return Object.entries(groupBy(openDays, 'times'))
    .map(([times, days]) => `${days.map(({ name }) => name).join(',')} ${times}`)
    .join('; ');
}
