/** Converts the trimmed, non-empty text of a cell. Throws an error that names the expected format. */
export type CellParser<Value = unknown> = (text: string) => Value;

const GROUP_SEPARATOR_PATTERN = /(?<=\d)['’\s](?=\d{3}(?!\d))/g;
const LIST_SEPARATOR_PATTERN = /[\s,;|/]+/;
const CONTROL_CHARACTER_PATTERN = /(?!\s)\p{Cc}/u;
const MIDNIGHT_SUFFIX_PATTERN = /[ T]0?0:00(:00)?$/;

/** Ignores letter case and punctuation, so that "Take-off" equals "takeoff" and "Altitude (m)" equals "altitudeM". */
export function normaliseKeyword(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Keeps line breaks. Tabs and no-break spaces become plain spaces. */
export function parseMultilineText(text: string): string {
  if (CONTROL_CHARACTER_PATTERN.test(text)) {
    throw new SyntaxError('Expected text without control characters');
  }
  return text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ');
}

export function parseText(text: string): string {
  return parseMultilineText(text).replace(/\s+/g, ' ');
}

/** Removes digit grouping, as in 48'213, and keeps leading zeros. */
export function parseDigitString(text: string): string {
  return text.replace(GROUP_SEPARATOR_PATTERN, '');
}

export function parseNumber(text: string): number {
  const numberText = parseDigitString(text).replace(',', '.').replace('−', '-');
  if (!/^[+-]?\d+(\.\d+)?(e[+-]?\d{1,2})?$/i.test(numberText)) {
    throw new SyntaxError('Expected a number such as 46.71 or 46,71');
  }
  return Number(numberText);
}

/** A point or comma always marks decimals, so 1.566 is refused. */
export function parseInteger(text: string): number {
  const [, digits] = /^([+-]?\d+)([.,]00?)?$/.exec(parseDigitString(text)) ?? [];
  if (digits === undefined) {
    throw new SyntaxError("Expected a whole number such as 1566 or 1'566");
  }
  return Number(digits);
}

/** Returns YYYY-MM-DD. 01/02/2027 and two-digit years are refused, because they are ambiguous. */
export function parseDate(text: string): string {
  const dateText = text.replace(MIDNIGHT_SUFFIX_PATTERN, '');
  if (/^\d{4}[-/]\d{2}[-/]\d{2}$/.test(dateText)) {
    return dateText.replaceAll('/', '-');
  }
  const [, day, month, year] = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})$/.exec(dateText) ?? [];
  if (!day || !month) {
    throw new SyntaxError('Expected a date such as 31.12.2027 or 2027-12-31');
  }
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function createEnumParser<Value extends string>(values: readonly Value[]): CellParser<Value> {
  const valuesByKeyword = new Map(values.map((value) => [normaliseKeyword(value), value]));
  return (text) => {
    const value = valuesByKeyword.get(normaliseKeyword(text));
    if (value === undefined) {
      throw new SyntaxError(`Expected one of ${values.join(', ')}`);
    }
    return value;
  };
}

/** Returns the distinct items. */
export function parseList(text: string, separator = LIST_SEPARATOR_PATTERN): string[] {
  const items = parseMultilineText(text)
    .split(separator)
    .map((item) => item.trim());
  return [...new Set(items.filter((item) => item !== ''))];
}

/** The result is in the order of `values`. Punctuation is significant, because "S-W" can mean a range or SW. */
export function createEnumListParser<Value extends string>(values: readonly Value[]): CellParser<Value[]> {
  const keywords = values.map((value) => value.toLowerCase());
  return (text) => {
    const items = parseList(text.toLowerCase());
    if (!items.every((item) => keywords.includes(item))) {
      throw new SyntaxError(`Expected a list of ${values.join(', ')}`);
    }
    return values.filter((value) => items.includes(value.toLowerCase()));
  };
}
