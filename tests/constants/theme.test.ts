import { palette, tones } from '@/constants/theme';

const MIN_CONTRAST_RATIO = 4.5;

function parseHexColor(hex) {
  return hex.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function compositeColor(hex, backgroundHex) {
  const [red, green, blue, alpha = 1] = parseHexColor(hex);
  const background = parseHexColor(backgroundHex);
  return [red, green, blue].map((value, index) => value * alpha + background[index] * (1 - alpha));
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of text on a fill that lies on a card. */
function getContrastRatio(textHex, fillHex) {
  const luminances = [parseHexColor(textHex), compositeColor(fillHex, palette.surfaceOpaque)].map(
    getRelativeLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['textMuted', 'background'],
  ['textMuted', 'surfaceOpaque'],
  ['textMuted', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onSuccess', 'success'],
  ['signatureHint', 'signatureBackground'],
])('%s text on %s meets WCAG AA contrast', (textColor, fillColor) => {
  expect(getContrastRatio(palette[textColor], palette[fillColor])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});

test.each(['primary', 'highlight', 'success', 'warning', 'danger'])(
  'the %s tone on its own fill meets WCAG AA contrast',
  (tone) => {
    const { foreground, surface } = tones[tone];

    expect(getContrastRatio(palette[foreground], surface.backgroundColor)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  },
);
