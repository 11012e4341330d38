import { parseEoNumbers } from './citations.js';
import { findSubjectTargets } from './find-targets.js';

const RETAINING_VERB = /\b(?:shall )?(?:remains?|continues?) in (?:full )?(?:force|effect)\b/;

/** Returns the orders of which a sentence keeps a part: "However, section 4 of {90001} remains in effect." */
export function findRetainedEoNumbers(text: string): number[] {
  const verbOffset = text.search(RETAINING_VERB);
  if (verbOffset < 0) return [];
  return findSubjectTargets(text.slice(0, verbOffset))
    .filter(({ kind }) => kind === 'provision')
    .flatMap(({ token }) => parseEoNumbers(token));
}
