import { findQuotedParagraphs, isAmendmentLeadIn } from './find-quoted-paragraphs.js';
import type { Paragraph } from './order-text.schema.js';
import { advanceOutline, type OutlineLevel, parseMarker, skipToMarker } from './outline.js';
import { isDateline } from './print-markers.js';

/** The numbering that a paragraph starts with. */
interface Numbering {
  sectionNumber?: string;
  markers: string[];
}

/** "Section 1.", "Sec. 2.3 Title", "1-101." or "4.1.", but not a reference such as "Section 2 of the Act". */
const SECTION_HEADING =
  /^(?:Section|Sect?|SECTION|SEC)\.? ?(\d{1,4}(?:[.-]\d{1,4})?)(?:\.(?!\d)| (?=[A-Z]))|^(\d{1,2}(?:-\d{1,4}|\.\d{1,2}))\.(?!\d)/;

/** Consecutive markers, as in "(a)(1)". A first item may also follow a short heading: "Definitions. (a)". */
const LEADING_MARKER =
  / ?\((\w{1,8})\)|^([a-z])\.(?= )| ?[A-Z\d](?:\.S\.|[^.]){0,400}?(?:\.|(?<=[A-Z]\w{1,20}):) ?\(([aiA1])\)/gy;

const PART_HEADING = /^(?:PART|Part) [\dIVX]+(?:[.:—-]| [A-Z—-])/;
const SENTENCE_FRAGMENT_ITEM = /^\(\w+\) [a-z]/;
const LOOKAHEAD_PARAGRAPH_COUNT = 30;
const MAX_NUMBERING_LENGTH = 500;

/** Gives each paragraph the label of its subsection, such as "3(a)(ii)". */
export function labelSections(paragraphTexts: string[]): Paragraph[] {
  const quotedIndexes = findQuotedParagraphs(paragraphTexts);
  const numberings = paragraphTexts.map((text, index) =>
    parseNumbering(quotedIndexes.has(index) ? '' : text),
  );
  const datelineIndex = paragraphTexts.findLastIndex(isDateline);
  let currentSection: string | undefined;
  let outline: OutlineLevel[] = [];

  return paragraphTexts.map((text, index) => {
    if (datelineIndex >= 0 && index >= datelineIndex) return { text, sectionLabel: null };
    if (PART_HEADING.test(text) && !quotedIndexes.has(index)) currentSection = undefined;

    const previousText = paragraphTexts[index - 1] ?? '';
    // Numbering that is out of sequence after a colon belongs to replacement text printed without quotes.
    const followsLeadIn = previousText.endsWith(':');
    const { sectionNumber, markers = [] } = numberings[index] ?? {};
    if (sectionNumber) {
      if (
        currentSection &&
        (isAmendmentLeadIn(previousText) || !isNextSection(currentSection, sectionNumber))
      ) {
        return { text, sectionLabel: formatLabel(currentSection, outline) };
      }
      currentSection = sectionNumber;
      outline = [];
    }

    const laterMarkers = numberings
      .slice(index + 1, index + LOOKAHEAD_PARAGRAPH_COUNT)
      .flatMap((numbering) => numbering.markers);
    markers.forEach((marker, markerIndex) => {
      const advancedOutline = advanceOutline(outline, marker, [
        ...markers.slice(markerIndex + 1),
        ...laterMarkers,
      ]);
      outline = advancedOutline ?? (followsLeadIn ? outline : skipToMarker(outline, marker));
    });

    // Unnumbered text after the items of a run-on list resumes the paragraph that introduced them.
    const resumesParent =
      markers.length === 0 &&
      !followsLeadIn &&
      !quotedIndexes.has(index) &&
      SENTENCE_FRAGMENT_ITEM.test(previousText);
    return {
      text,
      sectionLabel: formatLabel(currentSection, resumesParent ? outline.slice(0, -1) : outline),
    };
  });
}

function parseNumbering(paragraphText: string): Numbering {
  const opening = paragraphText.slice(0, MAX_NUMBERING_LENGTH);
  const heading = SECTION_HEADING.exec(opening);
  const markers = [...opening.slice(heading?.[0].length).matchAll(LEADING_MARKER)]
    .map((match) => match[1] ?? match[2] ?? match[3] ?? '')
    .filter((marker) => parseMarker(marker).length > 0);
  return { sectionNumber: heading?.[1] ?? heading?.[2], markers };
}

/** Tolerates one repeated or skipped number. Numbers that include a part ("201", "2-201") can jump. */
function isNextSection(currentSection: string, sectionNumber: string): boolean {
  if (`${currentSection}${sectionNumber}`.includes('-')) return true;
  const nextNumber = parseInt(sectionNumber, 10);
  const increment = nextNumber - parseInt(currentSection, 10);
  return increment >= 0 && (increment <= 2 || nextNumber > 100);
}

function formatLabel(section: string | undefined, outline: OutlineLevel[]): string | null {
  return section ? section + outline.map(({ marker }) => `(${marker})`).join('') : null;
}
