const SCOPE_LIMITS = [
  /\bto the extent\b(?! (?:permitted|consistent|practicable|(?:\w+ ){0,4}(?:already|previously|still))\b)/i,
  /\b(?:in ?so ?far as|partially|partly|in (?:relevant |pertinent )?part\b(?! [\dIVX]+\b)|as applied to)/i,
  /\bas (?:it|they) (?:relates?|appl(?:y|ies)|pertains?|concerns?)\b/i,
  /\b(?:except(?! as (?:otherwise )?provided)|exception of|other than|excluding|save for|apart from)\b/i,
  /\b(?:sections?|parts?) .{1,80}\b(?:remains?|continues?) (?:in|effective)\b/i,
];

/** These limit a verb only directly after it or its object. */
const TRAILING_SCOPE_LIMIT =
  /^(?:[^{,;]{0,8}\{[^}]+\})?,? (?:but )?(?:only|solely|where|wherever|as to|for(?! \d| all purposes| the (?:reasons|purposes set))|with (?:respect|regard) to)\b/;

/** Preserves what agencies did under an order, but no part of the order. */
const SAVINGS_CLAUSE =
  /\b(?:except|provided) that\b(?:(?!section).){0,80}\b(?:actions|determinations|regulations|licenses)\b.*/;

/** True for wording such as "to the extent inconsistent with this order" on either side of a verb. */
export function hasScopeLimit(textBefore: string, textAfter: string): boolean {
  const text = (textBefore + textAfter).replace(SAVINGS_CLAUSE, '');
  return TRAILING_SCOPE_LIMIT.test(textAfter) || SCOPE_LIMITS.some((limit) => limit.test(text));
}
