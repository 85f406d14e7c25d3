import { THEMES } from '../../../theme/themes.js';

const getChannels = (hex) => [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));

function getLuminance(hex) {
  const [red, green, blue] = getChannels(hex).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['link', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['text', 'mutedText', ...TONES].flatMap((text) => [
    [text, 'page'],
    [text, 'surface'],
  ]),
  ...TONES.flatMap((tone) => ['text', 'mutedText', tone].map((text) => [text, `${tone}Surface`])),
  ['onPrimary', 'primary'],
  ['inverseText', 'inverseSurface'],
];

test.each(Object.values(THEMES))('$id has every token and a text contrast of at least 4.5', ({ colors }) => {
  expect(Object.keys(colors)).toEqual(Object.keys(THEMES.light.colors));
  expect(
    TEXT_PAIRS.filter(([text, background]) => getContrast(colors[text], colors[background]) < 4.5),
  ).toEqual([]);
});
