import { splitWords } from '../words.js';
import { removeQuotations } from './quotations.js';

/** Words with a common neutral sense ("essential staff", "major disaster", "fair housing") are not listed. */
const EVALUATIVE_WORDS = splitWords(`
  admirable ambitious beautiful bold brave brilliant common-sense commonsense courageous critical crucial
  decisive excellent great groundbreaking heroic historic important impressive landmark laudable
  long-overdue much-needed remarkable robust sensible sweeping transformative tremendous unprecedented
  visionary vital wise wonderful
  absurd aggressive alarming appalling bloated burdensome controversial crippling cruel dangerous
  devastating disastrous disgraceful divisive draconian dramatic drastic egregious extreme foolish harmful
  harsh heavy-handed horrible illegitimate immoral irresponsible job-killing misguided onerous outrageous
  radical reckless shameful shocking so-called terrible un-American unfair unjust unwise wasteful woke
`);

/** Fixed terms of law and policy, in which the word classifies something and does not judge it. */
const TERMS_OF_ART = [
  'critical (?:infrastructure|mineral|material|habitat|technolog|and emerging|sector|suppl|software|medicine|input|good|care|access|race theory)',
  'historically',
  'historic (?:and cultural|preservation|site|place|propert|building|district|landmark|trail|monument)',
  'extreme (?:weather|heat|cold|poverty)',
  'harmful (?:algal|algae|interference)',
  'unfair (?:labor|trade) practice',
  'reckless disregard',
  'vital (?:record|statistic)',
  'dangerous (?:goods|weapon)',
  '(?:national|natural) landmark',
];

const EVALUATIVE_WORD = new RegExp(`\\b(?:${EVALUATIVE_WORDS.join('|')})(?:ly|ally)?\\b`, 'gi');
const TERM_OF_ART = new RegExp(`\\b(?:${TERMS_OF_ART.join('|').replaceAll(' ', '[ -]')})`, 'gi');
const CAPITALIZED_PHRASE = /(?<![\p{L}-])\p{Lu}[\p{L}-]*(?: (?:(?:and|of|on|for|the) )?\p{Lu}[\p{L}-]*)+/gu;

/** Removes each word that the order also writes next to the same neighbor, with the same capitals. */
function removeNames(text: string, orderText: string): string {
  return text.replace(CAPITALIZED_PHRASE, (phrase) => {
    const words = splitWords(phrase);
    const isPairInOrder = words.slice(1).map((word, index) => orderText.includes(`${words[index]} ${word}`));
    return words.filter((_word, index) => !isPairInOrder[index - 1] && !isPairInOrder[index]).join(' ');
  });
}

/** Returns the words of praise or blame in `text`, outside quotations, fixed terms and the order's names. */
export function findEvaluativeWords(text: string, orderText: string): string[] {
  const ownWording = removeNames(removeQuotations(text).replace(TERM_OF_ART, '…'), orderText);
  return ownWording.match(EVALUATIVE_WORD) ?? [];
}
