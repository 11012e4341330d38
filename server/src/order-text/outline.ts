/** One level of a section's outline. "(ii)" has the style `lowerRoman` and the ordinal 2. */
export interface OutlineLevel {
  marker: string;
  style: 'decimal' | 'lowerLetter' | 'lowerRoman' | 'upperLetter' | 'upperRoman';
  ordinal: number;
}

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx', 'xc'];
/** Indexed by value. */
const ROMAN_NUMERALS = ROMAN_TENS.flatMap((tens) => ROMAN_UNITS.map((units) => tens + units));

/** A style is used again only after the other three: (a)(i)(A)(1)(a). */
const STYLE_REUSE_DEPTH = 4;

/** Returns each level that `marker` can denote, lowest ordinal first: "i" is numeral 1 or letter 9. */
export function parseMarker(marker: string): OutlineLevel[] {
  if (/^\d{1,2}$/.test(marker)) return [{ marker, style: 'decimal', ordinal: Number(marker) }];
  const lowerCaseMarker = marker.toLowerCase();
  const letterCase = marker === lowerCaseMarker ? 'lower' : 'upper';
  const levels: OutlineLevel[] = [];
  const romanValue = ROMAN_NUMERALS.indexOf(lowerCaseMarker);
  if (romanValue > 0) levels.push({ marker, style: `${letterCase}Roman`, ordinal: romanValue });
  // Letters double after (z): (aa), (bb).
  if (/^([a-z])\1{0,3}$/.test(lowerCaseMarker)) {
    const ordinal = (marker.length - 1) * 26 + lowerCaseMarker.charCodeAt(0) - 'a'.charCodeAt(0) + 1;
    levels.push({ marker, style: `${letterCase}Letter`, ordinal });
  }
  return levels.sort((first, second) => first.ordinal - second.ordinal);
}

/**
 * Returns the outline after `marker`, or undefined if `marker` neither continues a list nor starts one.
 * `laterMarkers` decide an ambiguous case: after (h), (i) is a numeral only if (ii) follows.
 */
export function advanceOutline(
  outline: OutlineLevel[],
  marker: string,
  laterMarkers: string[],
): OutlineLevel[] | undefined {
  const levels = parseMarker(marker);
  const continuedOutlines = outline
    .flatMap(({ style, ordinal }, depth) =>
      levels
        .filter((level) => level.style === style && level.ordinal === ordinal + 1)
        .map((level) => [...outline.slice(0, depth), level]),
    )
    .reverse();
  const nestedOutlines = levels
    .filter(({ ordinal }) => ordinal === 1)
    .map((level) => setLevel(outline, level));
  const candidates = [...continuedOutlines, ...nestedOutlines];
  if (candidates.length < 2) return candidates[0];

  const nextLevel = laterMarkers
    .flatMap(parseMarker)
    .find(({ style }) => levels.some((level) => level.style === style));
  const confirmedLevel = levels.find(
    ({ style, ordinal }) => style === nextLevel?.style && ordinal + 1 === nextLevel.ordinal,
  );
  return candidates.find((candidate) => candidate.at(-1) === confirmedLevel) ?? candidates[0];
}

/** Returns the outline after an out-of-sequence `marker`, as when its list began inside a paragraph. */
export function skipToMarker(outline: OutlineLevel[], marker: string): OutlineLevel[] {
  const [level] = parseMarker(marker);
  if (!level) return outline;
  // Lower-case letters are the top level, unless the outline already has them elsewhere.
  const isTopLevel = level.style === 'lowerLetter' && !outline.some(({ style }) => style === level.style);
  return isTopLevel ? [level] : setLevel(outline, level);
}

function setLevel(outline: OutlineLevel[], level: OutlineLevel): OutlineLevel[] {
  const depth = outline.findLastIndex(({ style }) => style === level.style);
  const isNested =
    depth < 0 ||
    (level.ordinal === 1 && depth < STYLE_REUSE_DEPTH && outline.length - depth >= STYLE_REUSE_DEPTH);
  return [...(isNested ? outline : outline.slice(0, depth)), level];
}
