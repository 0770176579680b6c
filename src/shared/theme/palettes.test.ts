import { DAY_COLORS, NIGHT_COLORS, TONES } from './palettes';

const MIN_CONTRAST = 4.5;
const TINT_OPACITY = 0.14;

function parseChannels(color) {
  return [1, 3, 5].map(
    index => parseInt(color.slice(index, index + 2), 16) / 255,
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstChannels, secondChannels) {
  const [darker, lighter] = [firstChannels, secondChannels]
    .map(getLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['night', NIGHT_COLORS],
  ['day', DAY_COLORS],
])('the %s palette', (_name, colors) => {
  describe.each(['text', ...TONES])('%s', colorName => {
    const channels = parseChannels(colors[colorName]);

    it.each(['background', 'surface', 'surfaceRaised', 'onAccent'])(
      'contrasts with %s',
      otherName => {
        expect(
          getContrast(channels, parseChannels(colors[otherName])),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    );

    it.each(['background', 'surface'])(
      'contrasts with its own tint over %s',
      surfaceName => {
        const tint = parseChannels(colors[surfaceName]).map(
          (value, index) => value + (channels[index] - value) * TINT_OPACITY,
        );

        expect(getContrast(channels, tint)).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      },
    );
  });
});
