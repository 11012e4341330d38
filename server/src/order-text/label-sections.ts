import type { Paragraph } from './order-text.schema.js';
import { isDateline } from './print-markers.js';

export function labelSections(paragraphTexts: string[]): Paragraph[] {
  let section: string | null = null;
  return paragraphTexts.map((text) => {
    section = isDateline(text) ? null : (/^(?:Section|Sec\.) (\d+)\./.exec(text)?.[1] ?? section);
    return { text, sectionLabel: section && section + (/^\([a-z]\)/.exec(text)?.[0] ?? '') };
  });
}
