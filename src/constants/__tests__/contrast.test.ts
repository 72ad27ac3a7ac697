import { darkColors, lightColors, type ColorToken } from '../colors';
import { toneColors } from '../tones';
import { windScale } from '../windScale';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS: ColorToken[] = [
  'textPrimary',
  'textSecondary',
  'primary',
  'primaryText',
  'warningText',
  'error',
  'infoText',
];
const SURFACE_TOKENS: ColorToken[] = ['background', 'surface', 'surfaceMuted'];

const TOKEN_PAIRS: { foreground: ColorToken; background: ColorToken }[] = [
  ...TEXT_TOKENS.flatMap((foreground) => SURFACE_TOKENS.map((background) => ({ foreground, background }))),
  ...Object.values(toneColors),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onError', background: 'error' },
];

/** WCAG 2 relative luminance of #RRGGBB. */
function calculateLuminance(color: string): number {
  function readLinearChannel(characterIndex: number): number {
    const value = parseInt(color.slice(characterIndex, characterIndex + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5);
}

function hasLowContrast(firstColor: string, secondColor: string): boolean {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST;
}

describe('text contrast', () => {
  it.each([
    ['light', lightColors],
    ['dark', darkColors],
  ])('is at least 4.5:1 in the %s theme', (_themeName, colors) => {
    expect(TOKEN_PAIRS.filter((pair) => hasLowContrast(colors[pair.foreground], colors[pair.background]))).toEqual([]);
  });

  it('is at least 4.5:1 on the wind scale', () => {
    expect(Object.values(windScale).filter(({ fill, text }) => hasLowContrast(fill, text))).toEqual([]);
  });
});
