export const SHORT_NAME_LINE_LENGTH = 14;

const STANDARD_ABBREVIATIONS = new Map(
  Object.entries({
    Northern: 'N.',
    Southern: 'S.',
    Eastern: 'E.',
    Western: 'W.',
    American: 'Am.',
    European: 'Eur.',
    Eurasian: 'Euras.',
    Common: 'Com.',
    Unidentified: 'Unid.',
    Unspecified: 'Unsp.',
  }),
);

/** Splits `text` at its line break opportunities. A segment keeps its trailing spaces or hyphens. */
const splitSegments = (text) => text.match(/[^ -]+[ -]*|[ -]+/g) ?? [];

const fitsLine = (text) => text.trimEnd().length <= SHORT_NAME_LINE_LENGTH;

/** Wraps `text` as a text view does, breaking after spaces and hyphens. */
export function wrapLines(text) {
  const lines = [];
  for (const segment of splitSegments(text)) {
    if (lines.length > 0 && fitsLine(lines.at(-1) + segment)) lines.push(lines.pop() + segment);
    else lines.push(segment);
  }
  return lines;
}

function fitsTwoLines(text) {
  const lines = wrapLines(text);
  return lines.length <= 2 && lines.every(fitsLine);
}

/** Removes the last syllable if three letters remain: "winged " becomes "wing. ", and "Blue " is unchanged. */
const abbreviateSegment = (segment) =>
  segment.replace(/^(.*[aeiouy].*[^aeiouy])[aeiouy]+[a-z]+\.?(?=[ -]*$)/i, (word, stem) =>
    stem.length >= 3 ? `${stem}.` : word,
  );

/** Abbreviates the longest segments until they fit on one line or none can be abbreviated. */
function abbreviateLine(segments) {
  if (fitsLine(segments.join(''))) return segments.join('');
  const [longestSegment] = segments
    .filter((segment) => abbreviateSegment(segment) !== segment)
    .sort((first, second) => second.length - first.length);
  if (!longestSegment) return segments.join('');
  return abbreviateLine(
    segments.map((segment) => (segment === longestSegment ? abbreviateSegment(segment) : segment)),
  );
}

const truncateText = (text, maxLength) =>
  text.trimEnd().length <= maxLength ? text : `${text.slice(0, maxLength - 1).trimEnd()}… `;

const shortenLine = (segments) => truncateText(abbreviateLine(segments), SHORT_NAME_LINE_LENGTH);

/**
 * Returns a button label for `commonName` that wraps into two lines of `SHORT_NAME_LINE_LENGTH` characters.
 * Of the possible line breaks it prefers one that truncates nothing, then one that keeps the last word whole,
 * then the one that keeps the most text.
 */
export function formatShortName(commonName) {
  if (fitsTwoLines(commonName)) return commonName;
  const name = commonName.replace(/[^ ]+(?= )/g, (word) => STANDARD_ABBREVIATIONS.get(word) ?? word);
  if (fitsTwoLines(name)) return name;
  const segments = splitSegments(name);
  // A text view breaks a single long word at the end of the line.
  if (segments.length === 1) return truncateText(name, 2 * SHORT_NAME_LINE_LENGTH).trimEnd();
  const [label] = segments
    .slice(1)
    .map((_, index) => shortenLine(segments.slice(0, index + 1)) + shortenLine(segments.slice(index + 1)))
    .sort(
      (first, second) =>
        first.includes('…') - second.includes('…') ||
        second.endsWith(segments.at(-1)) - first.endsWith(segments.at(-1)) ||
        second.length - first.length,
    );
  return label.trimEnd();
}
