import type { KeyDate } from './key-date.schema.js';

/** The words before a date that give it its role. */
interface DateCue {
  /** Null for words that rule out a key date. */
  kind: KeyDate['kind'] | null;
  /** Matched against lower-case text that ends where the date begins. */
  patterns: RegExp[];
  /** The cue applies to "30 days after the date of this order" but not to "March 1, 2031". */
  requiresRelativeDate?: boolean;
  /** Only an explicit effective date can precede the signing date; any other such date is history. */
  canBeRetroactive?: boolean;
  /** The date is what other sentences call "the effective date of this order". */
  isOrderEffectiveDate?: boolean;
}

/** The first match decides. */
const DATE_CUES: DateCue[] = [
  {
    kind: null,
    patterns: [
      // Text that an amendment removes.
      /\b(?:strik|delet|remov|replac)(?:e|es|ing)\b(?:(?!insert|add| with )[^“”]){0,60}“[^”]*$/,
      // A date that another document set.
      /\b(?:was|were|had|would)(?: \w+){0,4} (?:effect|effective|expired?|terminated?|due)(?: on)? $/,
      /\b(?:scheduled|contemplated|announced) effective $/,
    ],
  },
  {
    kind: 'effective',
    patterns: [
      /(?<!\b(?:of|in|by|to|under) )this (?:executive )?order (?:shall )?(?:is|be|becomes?|takes?) effect(?:ive)?(?: on| as of)? $/,
    ],
    canBeRetroactive: true,
    isOrderEffectiveDate: true,
  },
  {
    kind: 'effective',
    patterns: [/\b(?:is|are|be|becomes?|takes?) effect(?:ive)?(?: on| as of)? $/],
    canBeRetroactive: true,
  },
  { kind: 'effective', patterns: [/\bnot (?:apply|take effect|be(?:come)? effective) until $/] },
  { kind: 'deadline', patterns: [/\b(?:have|has) until $/] },
  {
    kind: 'end',
    patterns: [
      /\b(?:terminate[sd]?|expires?|sunsets?|ends?|ending)(?:,? effective)?(?: on| after| as of| by| within| on or before| not? later than)? $/,
      /\bceases? to (?:exist|apply|have effect|be effective)(?: on| after| as of)? $/,
      // "shall terminate upon submitting its report, or on".
      /\bshall (?:terminate|expire) (?:on|upon|at|within|not? later|after|when|\d+)\b[^;]*\bor(?: on| by)? $/,
      /\b(?:until|through|(?:extended|continued|that period) to) $/,
    ],
  },
  { kind: 'end', patterns: [/\bfor(?: a period of| the first)? $/], requiresRelativeDate: true },
  {
    kind: 'deadline',
    patterns: [
      /\b(?:within(?: a period of| the first| the earlier of)?|in the first) $/,
      /\b(?:not? (?:event |case )?(?:later|more) than|by|on or before|due(?: on)?) $/,
      /\bshall(?:,| be submitted| be completed) (?:before|prior to) $/,
      /\bshall (?:submit|report|issue)\b[^;]*\b(?:president|report),? (?:on|before|prior to) $/,
      // The first of a series of reports.
      /\bshall (?:submit|report)\b[^;]*\b(?:beginning|starting|commencing)(?: on)? $/,
    ],
  },
  // The date opens the sentence: "(b) Ninety days after the date of this order, the Secretary shall".
  { kind: 'deadline', patterns: [/^(?:\(\w+\) )?$/], requiresRelativeDate: true },
  {
    kind: 'effective',
    patterns: [
      /\b(?:effective|into (?:effect|force)|begin(?:s|ning)?|start(?:s|ing)?|commenc(?:e|es|ing))(?: on| as of)? $/,
      /\b(?:on (?:or|and)|entered into) after $/,
      /\bshall apply\b[^;]*\b(?:after|entered into) $/,
      /\b(?:revoked|superseded|rescinded),? as of $/,
    ],
  },
];

const TIME_OF_DAY =
  /,? (?:at |on )?(?:\d\d?:\d\d(?: [ap]\.m\.)?|noon|midnight),?(?: \(?(?:eastern(?: standard| daylight)? time|e[ds]t)\)?,?)?(?: on)?(?= $)/;
const FILLER = /(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day,|the date that is) $/;

/** Bounds the work for each date, so that extraction is linear in the length of the text. */
const CONTEXT_LENGTH = 200;

/** Returns the cue of the date that begins at `offset` in `sentenceText`. */
export function findDateCue(sentenceText: string, offset: number, isRelative: boolean): DateCue | undefined {
  const textBefore = sentenceText
    .slice(Math.max(0, offset - CONTEXT_LENGTH), offset)
    .toLowerCase()
    .replace(FILLER, '')
    .replace(TIME_OF_DAY, '');
  return DATE_CUES.find(
    ({ patterns, requiresRelativeDate }) =>
      (isRelative || !requiresRelativeDate) && patterns.some((pattern) => pattern.test(textBefore)),
  );
}
