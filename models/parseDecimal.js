/** Parses a number with a decimal point or a decimal comma. Returns NaN for any other text. */
export function parseDecimal(text) {
  const normalizedText = String(text).trim().replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}
