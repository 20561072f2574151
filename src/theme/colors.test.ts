import { DARK_COLORS, FIXED_COLORS, GRADIENTS, LIGHT_COLORS } from './colors';

/** WCAG 2's minimum for normal text at level AA. */
const MIN_CONTRAST_RATIO = 4.5;

const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];

const TEXT_TOKENS_BY_BACKGROUND = {
  background: ['text', 'textSecondary', ...TONES],
  surface: ['text', 'textSecondary', ...TONES],
  surfaceMuted: ['text', 'textSecondary'],
  // A disabled button.
  divider: ['textSecondary'],
  primary: ['onPrimary'],
  // A notice's action has the accent color in every tone.
  accentSurface: ['accent'],
  successSurface: ['success', 'accent'],
  warningSurface: ['warning', 'accent'],
  dangerSurface: ['danger', 'accent'],
  neutralSurface: ['neutral', 'accent'],
};

/** Parses #RRGGBB or rgba() into [red, green, blue, alpha]. */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map(hex => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** Returns the RGB channels of `layers`, listed from top to bottom. */
function blendLayers(layers) {
  return layers
    .map(parseColor)
    .reduceRight(
      (lowerChannels, [red, green, blue, alpha]) =>
        [red, green, blue].map(
          (channel, index) =>
            channel * alpha + lowerChannels[index] * (1 - alpha),
        ),
      [0, 0, 0],
    );
}

function calculateLuminance(layers) {
  const [red, green, blue] = blendLayers(layers)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [[textColor], backgroundLayers].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectLegible(textColor, ...backgroundLayers) {
  expect(
    calculateContrastRatio(textColor, ...backgroundLayers),
  ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

it('calculates the known ratio of #777777 on white', () => {
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  const tokenPairs = Object.entries(TEXT_TOKENS_BY_BACKGROUND).flatMap(
    ([backgroundToken, textTokens]) =>
      textTokens.map(textToken => [textToken, backgroundToken]),
  );

  it.each(tokenPairs)(
    'has 4.5:1 for %s on %s',
    (textToken, backgroundToken) => {
      expectLegible(colors[textToken], colors[backgroundToken]);
    },
  );

  it.each(['destructive', 'banner', 'videoBackground'])(
    'has 4.5:1 for onPrimary on %s',
    backgroundToken => {
      expectLegible(colors.onPrimary, FIXED_COLORS[backgroundToken]);
    },
  );

  it('has 4.5:1 for onPrimary on the overlay above a white video frame', () => {
    expectLegible(colors.onPrimary, FIXED_COLORS.overlay, FIXED_COLORS.white);
  });

  it.each(Object.entries(GRADIENTS))(
    'has 4.5:1 for onPrimary on each stop of the gradient %s',
    (_gradientName, stops) => {
      stops.forEach(stop => expectLegible(colors.onPrimary, stop));
    },
  );
});

it('has 4.5:1 for a plate number', () => {
  expectLegible(FIXED_COLORS.plateNumber, FIXED_COLORS.white);
});
