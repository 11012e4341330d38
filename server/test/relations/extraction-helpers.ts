import { extractTextRelations } from '../../src/relations/text-extraction/extract-text-relations.js';

export function extractFromTexts(...paragraphTexts: string[]) {
  return extractTextRelations(paragraphTexts.map((text) => ({ text, sectionLabel: null })));
}

/** Returns the relations of a text as strings such as "revokes 90001 in part". */
export function listRelations(...paragraphTexts: string[]) {
  return extractFromTexts(...paragraphTexts).map(
    ({ type, toEoNumber, isPartial }) => `${type} ${toEoNumber}${isPartial ? ' in part' : ''}`,
  );
}

/** Builds the input of `resolveLegalRelations` for one order. */
export function buildOrder(
  eoNumber: number | null,
  { notes = '', text = '', signingDate = '2030-03-01' } = {},
) {
  return {
    documentNumber: `2030-${eoNumber ?? 'unnumbered'}`,
    eoNumber,
    signingDate,
    publicationDate: signingDate,
    dispositionNotes: notes,
    textRelations: extractFromTexts(text),
  };
}
