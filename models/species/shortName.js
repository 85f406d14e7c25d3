export const SHORT_NAME_LINE_LENGTH = 14;

const MIN_ABBREVIATION_LENGTH = 3;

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
    Greater: 'Gr.',
    Unidentified: 'Unid.',
    Unspecified: 'Unsp.',
  }),
);

/** Splits `text` at its line break opportunities. A segment keeps its trailing spaces or hyphens. */
const splitSegments = (text) => text.match(/[^ -]+[ -]*|[ -]+/g) ?? [];

function fitsTwoLines(text) {
  const lines = [''];
  for (const segment of splitSegments(text)) {
    const extendedLine = lines[lines.length - 1] + segment;
    if (extendedLine.trimEnd().length <= SHORT_NAME_LINE_LENGTH) lines[lines.length - 1] = extendedLine;
    else lines.push(segment);
  }
  return lines.length <= 2 && lines.every((line) => line.trimEnd().length <= SHORT_NAME_LINE_LENGTH);
}

/** Removes the last syllable: "winged " becomes "wing. ". Returns a segment that would get no shorter as it is. */
function abbreviateSegment(segment) {
  const [, stem, separator] = /^(.*[^aeiouy])[aeiouy]+[^aeiouy -]*([ -]*)$/i.exec(segment) ?? [];
  return stem?.length >= MIN_ABBREVIATION_LENGTH ? `${stem}.${separator}` : segment;
}

/** Returns a button label for `commonName` that wraps into two lines of `SHORT_NAME_LINE_LENGTH` characters. */
export function formatShortName(commonName) {
  if (fitsTwoLines(commonName)) return commonName;
  const segments = splitSegments(
    commonName.replace(/[^ ]+(?= )/g, (word) => STANDARD_ABBREVIATIONS.get(word) ?? word),
  );
  for (let index = segments.length - 2; index >= 0 && !fitsTwoLines(segments.join('')); index -= 1) {
    segments[index] = abbreviateSegment(segments[index]);
  }
  return segments.join('');
}
