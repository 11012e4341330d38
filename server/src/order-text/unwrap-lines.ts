/** What stands between two lines of text. */
type LineSeparator = 'newline' | 'blankLine' | 'pageBreak';

const MAX_LINE_LENGTH = 71;
const BODY_INDENT = 16;
const PAGE_MARKER = / ?\[\[Page \w+\]\]/g;
const FORM_FEED = '\f';

/** A list that is set as a table can wrap inside its marker: "(1   Piers." above "0)". */
const WRAPPED_MARKER = /^( {0,30}\(\w{1,3}) {2,9}(\S.*\n) {0,30}(\w{0,3}\))/gm;

/** These are printed on a line of their own, with a blank line before the rest of their paragraph. */
const DETACHED_OPENING = /^(?:THE WHITE HOUSE,|`{0,2}\(\w{1,5}\)|\w\.)$/;

const HORIZONTAL_RULE = /^[-_=]{20,}$/;
const CLAUSE_END = /(?:[.:;?!]['")]{0,3}|--|[;,] (?:and|or))$/;
const PARAGRAPH_MARKER = /^`{0,2}(?:\(\w{1,5}\)[ (]|\w{1,2}\. |(?:Sec\.|Section) \d[\d.-]*\. |\d+-\d+\. )/;

/** GPO wraps after a hyphen, dash or slash of the text itself, and adds no hyphen of its own. */
const UNSPACED_WRAP = /\S[-/]$/;

/** Joins the hard-wrapped lines of GPO text into paragraphs, also across page breaks. */
export function unwrapLines(text: string): string[] {
  const paragraphs: string[][] = [];
  let separator: LineSeparator = 'blankLine';
  const repairedText = text.replace(WRAPPED_MARKER, '$1$3 $2').replace(PAGE_MARKER, `\n${FORM_FEED}\n`);
  for (const line of repairedText.split('\n')) {
    const content = line.trim();
    if (line === FORM_FEED) {
      separator = 'pageBreak';
    } else if (content === '' || HORIZONTAL_RULE.test(content)) {
      if (separator === 'newline') separator = 'blankLine';
    } else {
      const lines = paragraphs.at(-1);
      if (lines && isContinuation(lines, line, separator)) lines.push(line);
      else paragraphs.push([line]);
      separator = 'newline';
    }
  }
  return paragraphs.map(joinLines);
}

function isContinuation(paragraphLines: string[], line: string, separator: LineSeparator): boolean {
  const previousLine = paragraphLines.at(-1) ?? '';
  if (DETACHED_OPENING.test(previousLine.trim())) return true;

  const endsClause = CLAUSE_END.test(previousLine.trimEnd());
  const startsWithMarker = PARAGRAPH_MARKER.test(line.trimStart());
  const endsMidSentence = / [a-z]+$/.test(previousLine.trimEnd()) && !endsClause;
  if (separator === 'blankLine')
    return endsMidSentence && !startsWithMarker && isLineFull(previousLine, line);
  // A wrapped line keeps its trailing space, except at the end of a page.
  if (separator === 'newline' && /\S $/.test(previousLine)) {
    const isIndented = line.search(/\S/) > Math.min(previousLine.search(/\S/), BODY_INDENT);
    return !(endsClause && startsWithMarker && (isIndented || !isLineFull(previousLine, line)));
  }
  if (endsClause && startsWithMarker) return false;
  if (UNSPACED_WRAP.test(previousLine) || /^ *[a-z]/.test(line)) return true;
  // A number after a period continues a citation: "5 U.S.C." and "301".
  if (endsClause) return /^ *\d/.test(line);
  // The last line of a page can be short, but a heading or a list entry is not wrapped.
  return (
    isLineFull(previousLine, line) ||
    (separator === 'pageBreak' && (paragraphLines.length > 1 || endsMidSentence))
  );
}

function isLineFull(line: string, nextLine: string): boolean {
  const [nextWord = ''] = nextLine.trimStart().split(' ', 1);
  return `${line.trimEnd()} ${nextWord}`.length >= MAX_LINE_LENGTH;
}

function joinLines(lines: string[]): string {
  return lines.map((line) => line.trim() + (UNSPACED_WRAP.test(line) ? '' : ' ')).join('');
}
