import { SUMMARY_LIMITS, type SummaryReply } from '../src/summaries/summary-reply.js';
import type { ImpactScore } from '../src/summaries/summary.schema.js';
import type { AffectedGroupId, TopicId } from '../src/summaries/taxonomy.js';

const TOPIC_KEYWORDS: Record<TopicId, RegExp> = {
  trade: /\b(?:tariff|trade|imports?\b|export|ad valorem)/gi,
  economy: /\b(?:economy|financial|tax|bank|housing)/gi,
  labor: /\b(?:labor|worker|wage|workforce|rates of pay)/gi,
  immigration: /\b(?:immigra|visa|border|refugee|alien)/gi,
  defense: /\b(?:defense|military|armed forces|courts-martial|terroris)/gi,
  'foreign-policy': /\b(?:sanction|blocking|blocked|diplomat|foreign policy)/gi,
  justice: /\b(?:crime|criminal|law enforcement|polic(?:e|ing)|prison)/gi,
  'civil-rights': /\b(?:discriminat|civil rights|equity|voting|religio)/gi,
  health: /\b(?:health care|public health|medic|drug|disease|covid)/gi,
  education: /\b(?:education|school|college|student)/gi,
  energy: /\b(?:energy|oil\b|nuclear|electric|mineral)/gi,
  environment: /\b(?:environment|climate|pollut|conservation|ocean)/gi,
  technology: /\b(?:technolog|cyber|artificial intelligence|space\b|scien)/gi,
  infrastructure: /\b(?:infrastructure|transportation|rail|highway|aviation)/gi,
  agriculture: /\b(?:agricultur|farm|food|rural)/gi,
  government: /\b(?:succession|civil service|regulatory|advisory committee|procurement)/gi,
  culture: /\b(?:arts\b|heritage|monument|sports|medal)/gi,
};

const GROUP_KEYWORDS: Record<AffectedGroupId, RegExp> = {
  'federal-employees': /\b(?:federal (?:employee|workforce)|civil service|rates of (?:basic )?pay)/gi,
  'federal-contractors': /\bcontractor/gi,
  'military-families': /\b(?:military (?:famil|spouse)|service ?member)/gi,
  veterans: /\bveterans?\b(?! affairs)/gi,
  immigrants: /\b(?:immigrant|alien|refugee)/gi,
  students: /\bstudent/gi,
  workers: /\bworker/gi,
  consumers: /\bconsumer/gi,
  patients: /\bpatient/gi,
  seniors: /\b(?:seniors|medicare|retirement)/gi,
  'families-and-children': /\b(?:families|children)/gi,
  'people-with-disabilities': /\bdisabilit/gi,
  'small-businesses': /\bsmall business/gi,
  'large-businesses': /\b(?:manufacturer|companies)/gi,
  'importers-and-exporters': /\b(?:importer|exporter|tariff)/gi,
  'farmers-and-ranchers': /\b(?:farmer|rancher)/gi,
  'tribal-nations': /\b(?:tribal|tribes)/gi,
  'state-and-local-governments': /\bstate(?:,| and) local/gi,
};

/** The first rule that matches the title decides. */
const SCORE_RULES: [pattern: RegExp, score: ImpactScore][] = [
  [/succession|amend|designat|medal|closing|rates of pay|delegati|continuance/i, 1],
  [
    /council|commission|committee|task force|board|initiative|blocking|working group|establish|advisory|partnership|review|sanction/i,
    2,
  ],
  [/reciprocal|rescission|regulat|government efficiency|federal workforce/i, 5],
  [/tariff|duties|contract|border|immigra|health ?care|energy|prohibiting/i, 4],
];
const DEFAULT_SCORE = 3;
const MIN_MATCH_COUNT = 3;

/** Returns the ids with the most keyword matches. One match in the title is enough to qualify. */
function rankByKeywords<Id extends string>(keywords: Record<Id, RegExp>, title: string, text: string): Id[] {
  const countMatches = (id: Id, input: string) => input.match(keywords[id])?.length ?? 0;
  return (Object.keys(keywords) as Id[])
    .map((id) => ({ id, titleCount: countMatches(id, title), textCount: countMatches(id, text) }))
    .filter(({ titleCount, textCount }) => titleCount > 0 || textCount >= MIN_MATCH_COUNT)
    .sort((first, second) => second.titleCount - first.titleCount || second.textCount - first.textCount)
    .map(({ id }) => id);
}

export function classifyByKeywords(
  title: string,
  text: string,
): Pick<SummaryReply, 'impactScore' | 'topics' | 'affectedGroups'> {
  const topics = rankByKeywords(TOPIC_KEYWORDS, title, text).slice(0, SUMMARY_LIMITS.topicCount);
  return {
    impactScore: SCORE_RULES.find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_SCORE,
    topics: topics.length > 0 ? topics : ['government'],
    affectedGroups: rankByKeywords(GROUP_KEYWORDS, title, text).slice(0, SUMMARY_LIMITS.affectedGroupCount),
  };
}
