import type { Sentence } from '../../order-text/split-sentences.js';
import { LIST_TOKEN } from './citations.js';

const SECTION_HEADING = /^(?:Section|Sec\.) \d+\. |^\d+-\d+\. /;
const MAIN_VERB =
  /^(?:(?!\b(?:which|that|extent|insofar|except)\b).)*\b(?:is|are|shall|will|must|may|remains?)\b/;

/** Returns the items that the sentence at `leadInIndex` introduces, after its colon or as later paragraphs. */
export function findListItems(sentences: Sentence[], leadInIndex: number): Sentence[] {
  const leadIn = sentences[leadInIndex];
  if (!leadIn) return [];
  const inlineItems = /: (.+)/.exec(leadIn.text.slice(leadIn.text.indexOf(LIST_TOKEN)))?.[1];
  const items = inlineItems ? [{ text: inlineItems, span: leadIn.span }] : [];
  if (inlineItems?.endsWith('.')) return items;

  for (let index = leadInIndex + 1; index < sentences.length; index++) {
    const sentence = sentences[index];
    if (!sentence || startsOtherBlock(sentence.text)) break;
    // Later sentences of an item's paragraph explain the item.
    if (sentence.span.startOffset > 0) continue;
    if (MAIN_VERB.test(sentence.text)) break;
    items.push(sentence);
  }
  return items;
}

function startsOtherBlock(text: string): boolean {
  return SECTION_HEADING.test(text) || text.endsWith(':') || text.includes(LIST_TOKEN);
}
