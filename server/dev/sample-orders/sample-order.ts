import type { ImpactScore } from '../../src/summaries/summary.schema.js';
import type { AffectedGroupId, TopicId } from '../../src/summaries/taxonomy.js';

/** A sentence followed by the labels of the sections that it cites: "Agencies must reply. § 2(a), 3". */
export type SampleStatement = `${string} § ${string}`;

interface SampleSummary {
  sentences: SampleStatement[];
  provisions: SampleStatement[];
  impactScore: ImpactScore;
  impactRationale: string;
  topics: TopicId[];
  affectedGroups: AffectedGroupId[];
}

/** A fictional order. It has no dates of its own, so that it is equally recent on every day. */
export interface SampleOrder {
  /** From 90001 in date order. Texts cite lower numbers for orders from before 1994, which are not stored. */
  eoNumber: number | null;
  /** Days between its publication and the latest publication date. */
  ageInDays: number;
  title: string;
  /**
   * The text after the enacting formula; without it the download fails and the summary stays `pending`.
   * A line that starts with "Section 1.", "Sec. 2." or "(a)" starts a paragraph.
   * `{90001}` expands to the citation of that sample, with its signing date and title.
   */
  text?: string;
  /** Without it the model refuses and the summary becomes `failed`. */
  summary?: SampleSummary;
  dispositionNotes?: string;
  isPdfMissing?: boolean;
  hasImageAnnex?: boolean;
}
