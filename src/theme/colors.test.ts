import { DARK_COLORS, LIGHT_COLORS, TEAM_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstHex, secondHex) {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_BACKGROUND_ROLES = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error', 'warning'].flatMap((textRole) =>
    ['background', 'appBar', 'surface', 'surfaceVariant'].map((backgroundRole) => [textRole, backgroundRole]),
  ),
  ['primary', 'primaryContainer'],
  ['onSurfaceVariant', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
];

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('text in the %s theme has a contrast of at least 4.5', (_theme, colors) => {
  const lowContrastRoles = TEXT_AND_BACKGROUND_ROLES.filter(
    ([textRole, backgroundRole]) => getContrast(colors[textRole], colors[backgroundRole]) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastRoles).toEqual([]);
});

test.each(TEAM_COLORS)('text on $name has a contrast of at least 4.5', ({ hex }) => {
  expect(getContrast(DARK_COLORS.onTeamColor, hex)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
