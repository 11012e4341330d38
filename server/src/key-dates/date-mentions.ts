import { z } from 'zod';
import { MONTH_NAMES } from '../order-text/month-names.js';
import { NUMBER_WORDS_SOURCE, parseNumberWords } from '../order-text/number-words.js';
import { addDays, addMonths } from '../utils/calendar-date.js';

/** The dates that a period can be counted from. Null when unknown. */
export interface AnchorDates {
  signingDate: string | null;
  publicationDate: string;
  effectiveDate: string | null;
}

interface DateMention {
  date: string;
  /** Offset of the mention in its sentence. */
  offset: number;
  isRelative: boolean;
}

const THIS_ORDER = 'this (?:executive )?order';

const ANCHOR_SOURCES: [keyof AnchorDates, string][] = [
  ['effectiveDate', `the effective date of ${THIS_ORDER}|${THIS_ORDER}['’]s effective date`],
  [
    'publicationDate',
    `(?:the date of )?(?:the )?publication of ${THIS_ORDER}|(?:the date )?${THIS_ORDER} is published`,
  ],
  [
    'signingDate',
    `(?:(?:the )?date of )?(?:(?:the )?(?:issuance|signing|signature) of )?${THIS_ORDER}(?!['’]| (?:takes|becomes|is|expires|terminates) )` +
      `|(?:the date )?${THIS_ORDER} is (?:signed|issued)|the date (?:hereof|of signature(?! of| by))|today`,
  ],
];

/** Business days are absent: their count depends on holidays and closures that the text does not state. */
const ADD_PERIOD_BY_UNIT: Record<string, (date: string, count: number) => string | undefined> = {
  // The time of signing is unknown, so only whole days determine a date.
  hour: (date, count) => (count % 24 === 0 ? addDays(date, count / 24) : undefined),
  day: addDays,
  week: (date, count) => addDays(date, count * 7),
  month: addMonths,
  year: (date, count) => addMonths(date, count * 12),
};

/** "30", "thirty", "thirty (30)" or "a", but not the end of "1.5" or "1/2". */
const COUNT = String.raw`(?<![\w.,/-])(?:(?<digits>(?:\d,?)?\d{3}|\d\d?)|(?<words>${NUMBER_WORDS_SOURCE})(?: \(\d+\))?|(?<!half )a)`;
const UNIT = `(?:calendar[ -])?(?<unit>${Object.keys(ADD_PERIOD_BY_UNIT).join('|')})s?`;
const ANCHOR = ANCHOR_SOURCES.map(([name, source]) => `(?<${name}>${source})`).join('|');

const RELATIVE_DATE = new RegExp(
  String.raw`${COUNT}[ -]${UNIT} (?:of|after|from|following) (?:${ANCHOR})\b`,
  'gi',
);
const STATED_DATE = new RegExp(String.raw`\b(${MONTH_NAMES.join('|')}) (\d\d?),? (\d{4})\b`, 'g');
const IMMEDIATE_EFFECT = new RegExp(
  `(${THIS_ORDER} (?:is|shall be|shall become|becomes|shall take|takes) effect(?:ive)? )` +
    `(?:immediately(?! (?:upon|after))|upon (?:issuance|signing|signature)(?! of| by)|(?:as of|on) the date of ${THIS_ORDER})`,
  'gi',
);

const calendarDateSchema = z.iso.date();

/** Returns the calendar dates that `sentenceText` states or counts from a known anchor, whatever their role. */
export function findDateMentions(sentenceText: string, anchorDates: AnchorDates): DateMention[] {
  const findMatches = (pattern: RegExp) => [...sentenceText.matchAll(pattern)];
  return [
    ...findMatches(STATED_DATE).map((match) => ({
      date: formatStatedDate(match),
      offset: match.index,
      isRelative: false,
    })),
    ...findMatches(RELATIVE_DATE).map((match) => ({
      date: resolveRelativeDate(match, anchorDates),
      offset: match.index,
      isRelative: true,
    })),
    ...findMatches(IMMEDIATE_EFFECT).map(({ index, 1: cue = '' }) => ({
      date: anchorDates.signingDate,
      offset: index + cue.length,
      isRelative: true,
    })),
  ].filter((mention): mention is DateMention => calendarDateSchema.safeParse(mention.date).success);
}

function formatStatedDate([, monthName = '', day = '', year = '']: RegExpExecArray): string {
  const month = String(MONTH_NAMES.indexOf(monthName) + 1);
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function resolveRelativeDate({ groups = {} }: RegExpExecArray, anchorDates: AnchorDates): string | undefined {
  const { digits, words = 'one', unit = '' } = groups;
  const anchorName = ANCHOR_SOURCES.find(([name]) => groups[name])?.[0];
  const anchorDate = anchorName && anchorDates[anchorName];
  if (!anchorDate) return undefined;
  const count = digits ? Number(digits.replace(',', '')) : parseNumberWords(words);
  return ADD_PERIOD_BY_UNIT[unit.toLowerCase()]?.(anchorDate, count);
}
