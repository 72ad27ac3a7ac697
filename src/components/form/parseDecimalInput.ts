const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal comma, which Swiss keypads offer, and "1'566". Returns NaN for empty or other text. */
export function parseDecimalInput(text: string): number {
  const normalisedText = text.trim().replace(/['’]/g, '').replace(',', '.');
  return DECIMAL_PATTERN.test(normalisedText) ? Number(normalisedText) : NaN;
}
