import {darkTheme, lightTheme, TONES} from './tokens';

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textSecondary', 'brand', ...TONES].flatMap(foreground =>
    ['page', 'card', 'inset'].map(background => [foreground, background]),
  ),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...TONES.map(tone => ['onPrimary', tone]),
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onPaper', 'paper'],
  ['onViewfinder', 'viewfinder'],
];

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('%s colors', (_name, colors) => {
  test.each(textPairs)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(
      computeContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['page', 'card'])(
    'a field border on %s reaches 3:1',
    background => {
      expect(
        computeContrast(colors.fieldBorder, colors[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
