import type { KeyDate } from './key-date.schema.js';

/** The words before a date that give it its role. */
export interface DateCue {
  pattern: RegExp;
  /** Null for words that rule out a key date. */
  kind: KeyDate['kind'] | null;
  /** Only an explicit effective date can precede the signing date; any other such date is history. */
  canBeRetroactive?: boolean;
  /** The date is what other sentences call "the effective date of this order". */
  isOrderEffectiveDate?: boolean;
}

/** Each pattern ends where the date begins. The first match decides. */
const DATE_CUES: DateCue[] = [
  // Text that an amendment removes, and dates that another document set.
  {
    kind: null,
    pattern: /\b(?:strik|delet|remov|replac)(?:e|es|ing)\b(?:(?!insert|add| with )[^“”]){0,60}“[^”]*$/,
  },
  {
    kind: null,
    pattern:
      /\b(?:was|were|became|took|had|scheduled|contemplated)(?: \w+){0,3} (?:effect(?:ive)?|expire|until)(?: on)? $|\bcontemplated effective $/,
  },

  {
    kind: 'effective',
    pattern:
      /(?<!(?:of|in|by|to|under) )this (?:executive )?order (?:is|shall be|shall become|becomes|shall take|takes) effect(?:ive)?(?: on| as of)? $/,
    canBeRetroactive: true,
    isOrderEffectiveDate: true,
  },
  {
    kind: 'effective',
    pattern: /\b(?:is|are|be|becomes?|takes?) effect(?:ive)?(?: on| as of)? $/,
    canBeRetroactive: true,
  },
  { kind: 'effective', pattern: /\bnot (?:apply|take effect|be(?:come)? effective) until $/ },

  {
    kind: 'end',
    pattern:
      /\b(?:terminate[sd]?|expires?|ceases?(?: to \w+(?: effect\w*)?)?|sunsets?|end(?:s|ing)?)(?:,? effective)?(?: on| after| as of| by| within| not? later than)? $/,
  },
  {
    kind: 'end',
    pattern:
      /\b(?:shall|will) (?:terminate|expire)(?:,| (?:on|upon|at|within|not? later|after|when|\d+|one|two))\b[^;]*\bor,?(?: on| by)? $/,
  },
  { kind: 'deadline', pattern: /\b(?:have|has) until $/ },
  { kind: 'end', pattern: /\b(?:until|through|(?:extended|continued) to|for(?: a period of| the first)?) $/ },

  {
    kind: 'deadline',
    pattern:
      /\b(?:within(?: a period of| the first)?|not? (?:event |case )?(?:later|more) than|by|on or before|due(?: on)?) $/,
  },
  {
    kind: 'deadline',
    pattern:
      /\bshall (?:submit|report|provide|publish|complete)\b[^;]*(?:,|president|report) (?:on|before|prior to) $/,
  },

  {
    kind: 'effective',
    pattern:
      /\b(?:effective|into (?:effect|force)|begin(?:s|ning)?|start(?:s|ing)?|commenc(?:e|es|ing))(?: on| as of)? $/,
  },
  { kind: 'effective', pattern: /\bon (?:or|and) after $/ },
];

const TIME_OF_DAY =
  /,? (?:at |on )?(?:\d\d?:\d\d(?: [ap]\.m\.)?|noon|midnight),?(?: \(?(?:eastern(?: standard| daylight)? time|e[ds]t)\)?,?)?(?: on)?(?= $)/;
const FILLER = /(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day,|the date that is) $/;

/** Bounds the work for each date, so that extraction is linear in the length of the text. */
const CONTEXT_LENGTH = 200;

/** Returns the cue of the date that begins at `offset` in `sentenceText`. */
export function findDateCue(sentenceText: string, offset: number): DateCue | undefined {
  const textBefore = sentenceText
    .slice(Math.max(0, offset - CONTEXT_LENGTH), offset)
    .toLowerCase()
    .replace(FILLER, '')
    .replace(TIME_OF_DAY, '');
  return DATE_CUES.find(({ pattern }) => pattern.test(textBefore));
}
