import { MONTH_NAMES } from '../../order-text/month-names.js';
import type { LegalRelationType } from '../relation.schema.js';

export interface NoteReference {
  eoNumber: number;
  /** The date printed beside `eoNumber`, as YYYY-MM-DD. */
  date: string | null;
  type: LegalRelationType;
  /** True for "Revoked by": the referenced order acts on the order that carries the note. */
  isIncoming: boolean;
  isPartial: boolean;
}

const LABEL = /\b([a-z][a-z ()]{1,50}):/i;
const PARTIAL_MARKER = /\bin part\b|\bpartial|\(sec/i;

/** The first match decides. Other labels ("See", "Note", "Suspends") give no relation. */
const LABEL_TYPES: [RegExp, LegalRelationType][] = [
  [/revok|rescind|repeal|terminat/i, 'revokes'],
  [/sus?per[sc]ed/i, 'supersedes'],
  [/amend/i, 'amends'],
  [/reinstat/i, 'reinstates'],
  [/continu|extend/i, 'extends'],
];

/**
 * Sticky, so an entry yields only its leading run of references: none from "Proc. 10962, July 30, 2025", and
 * only the first from "EO 90002, May 1, 2030, read with EO 90001". "EP" and "EEO" are recurring typing errors.
 */
const REFERENCE = new RegExp(
  String.raw`[ ,]{0,3}(?:and )?(?<prefix>(?:E{1,2}[OP] ?|E\.O\. ?){1,2})?(?:Executive Order )?` +
    String.raw`(?<eoNumber>\d{4,5})(?![\d-])` +
    String.raw`(?:[ ,]{1,3}(?:of )?(?<month>[A-Z][a-z]{2,8})[ ,.]{1,3}(?<day>\d{1,2})[ ,]{1,3}(?<year>\d{4}))?` +
    String.raw`(?:[ ,]{0,3}(?<qualifier>\([^()]{1,200}\)|in part))?`,
  'gy',
);

/** Parses notes such as "Revokes: EO 90001, May 1, 2030 (in part); Amended by: EO 90003, June 2, 2030". */
export function parseDispositionNotes(notes: string): NoteReference[] {
  const [, ...labelsAndBodies] = notes.replace(/[^\S\n]+/g, ' ').split(LABEL);
  return labelsAndBodies.flatMap((label, index) =>
    index % 2 === 0 ? parseLabelledEntries(label, labelsAndBodies[index + 1] ?? '') : [],
  );
}

function parseLabelledEntries(label: string, body: string): NoteReference[] {
  const type = LABEL_TYPES.find(([pattern]) => pattern.test(label))?.[1];
  if (!type) return [];

  return body
    .split(/[;\n]/)
    .flatMap((entry) => [...entry.matchAll(REFERENCE)])
    .map((match) => match.groups ?? {})
    .filter(({ prefix, year }) => prefix ?? year)
    .map(({ eoNumber, month, day, year, qualifier = '' }) => ({
      eoNumber: Number(eoNumber),
      date: formatDate(year, month, day),
      type,
      isIncoming: /\bby\b/i.test(label),
      isPartial: PARTIAL_MARKER.test(`${label} ${qualifier}`),
    }));
}

function formatDate(year = '', monthName = '', day = ''): string | null {
  const month = MONTH_NAMES.indexOf(monthName) + 1;
  return month > 0 ? `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}` : null;
}
