import type { SourceSpan } from '../../order-text/order-text.schema.js';
import type { Sentence } from '../../order-text/split-sentences.js';
import type { LegalRelationType } from '../relation.schema.js';
import type { TextRelation } from '../text-relations.entity.js';
import { LIST_TOKEN, parseEoNumbers } from './citations.js';
import type { TargetKind } from './classify-citation.js';
import type { Clause } from './find-clauses.js';
import { findTargets } from './find-targets.js';
import { removeAmendmentHistory } from './remove-amendment-history.js';
import { hasScopeLimit } from './scope-limits.js';

/** Returns the relations that the clause at `span` states. `LIST_TOKEN` stands for the orders in `listItems`. */
export function resolveClause(clause: Clause, span: SourceSpan, listItems: Sentence[]): TextRelation[] {
  const { type, targets, isScopeLimited } = clause;
  return targets.flatMap(({ token, kind }) => {
    const scope = getAffectedScope(kind, type);
    if (scope === 'none') return [];

    const isPartial = isScopeLimited || scope === 'partial';
    if (token !== LIST_TOKEN) {
      return parseEoNumbers(token).map((toEoNumber) => ({
        toEoNumber,
        type,
        isPartial,
        sourceSpans: [span],
      }));
    }

    return listItems.flatMap((item) => {
      const itemClause = {
        type,
        targets: findTargets(removeAmendmentHistory(item.text)),
        isScopeLimited: isPartial || hasScopeLimit('', item.text),
      };
      const sourceSpans = item.span === span ? [span] : [span, item.span];
      return resolveClause(itemClause, span, []).map((relation) => ({ ...relation, sourceSpans }));
    });
  });
}

function getAffectedScope(kind: TargetKind, type: LegalRelationType): 'whole' | 'partial' | 'none' {
  if (kind === 'order') return 'whole';
  if (kind !== 'creation') return 'partial';
  // Continuing a council extends the order that set it up. Ending the council does not revoke that order.
  return type === 'extends' ? 'whole' : 'none';
}
