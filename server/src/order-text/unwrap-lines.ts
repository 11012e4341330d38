/** What stands between two lines of text. */
type LineSeparator = 'newline' | 'blankLine' | 'pageBreak';

const MAX_LINE_LENGTH = 71;
const PAGE_MARKER = /^\[\[Page [^\]]+\]\]$/;
const HORIZONTAL_RULE = /^[-_=]{20,}$/;
const CLAUSE_END = /(?:[.:;?!]['")]{0,3}|--|[;,] (?:and|or))$/;
const PARAGRAPH_MARKER = /^`{0,2}(?:\(\w{1,5}\)[ (]|\w{1,2}\. |(?:Sec\.|Section) \d[\d.-]*\. |\d+-\d+\. )/;

/** GPO wraps after a hyphen, dash or slash of the text itself, and adds no hyphen of its own. */
const UNSPACED_WRAP = /\S[-/]$/;

/** Joins the hard-wrapped lines of GPO text into paragraphs, also across page breaks. */
export function unwrapLines(text: string): string[] {
  const paragraphs: string[][] = [];
  let separator: LineSeparator = 'blankLine';
  for (const line of text.split('\n')) {
    const content = line.trim();
    if (PAGE_MARKER.test(content)) {
      separator = 'pageBreak';
    } else if (content === '' || HORIZONTAL_RULE.test(content)) {
      if (separator === 'newline') separator = 'blankLine';
    } else {
      const lines = paragraphs.at(-1) ?? [];
      const previousLine = lines.at(-1);
      if (previousLine !== undefined && isContinuation(previousLine, line, separator)) lines.push(line);
      else paragraphs.push([line]);
      separator = 'newline';
    }
  }
  return paragraphs.map(joinLines);
}

function isContinuation(previousLine: string, line: string, separator: LineSeparator): boolean {
  if (previousLine.trim() === 'THE WHITE HOUSE,') return true;
  if (separator === 'blankLine') return false;

  const endsClause = CLAUSE_END.test(previousLine.trimEnd());
  const startsWithMarker = PARAGRAPH_MARKER.test(line.trimStart());
  // A wrapped line keeps its trailing space, except at the end of a page.
  if (separator === 'newline' && /\S $/.test(previousLine)) {
    const isIndented = line.search(/\S/) > previousLine.search(/\S/);
    return !(endsClause && startsWithMarker && (isIndented || !isLineFull(previousLine, line)));
  }
  if (endsClause && startsWithMarker) return false;
  if (UNSPACED_WRAP.test(previousLine) || /^ *[a-z]/.test(line)) return true;
  return isLineFull(previousLine, line) && !endsClause;
}

function isLineFull(line: string, nextLine: string): boolean {
  const [nextWord = ''] = nextLine.trimStart().split(' ', 1);
  return `${line.trimEnd()} ${nextWord}`.length >= MAX_LINE_LENGTH;
}

function joinLines(lines: string[]): string {
  return lines.map((line) => line.trim() + (UNSPACED_WRAP.test(line) ? '' : ' ')).join('');
}
