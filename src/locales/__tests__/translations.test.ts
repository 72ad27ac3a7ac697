import { translations } from '../createTranslator';

function listTexts(node: object, keyPrefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listTexts(value, `${keyPrefix}${key}.`),
  );
}

/** Each key with the names of its interpolation variables. */
function getVariablesByKey(node: object) {
  return Object.fromEntries(listTexts(node).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

describe('translations', () => {
  it.each(['de', 'fr', 'it'] as const)('%s has the keys and variables of en', (language) => {
    expect(getVariablesByKey(translations[language])).toEqual(getVariablesByKey(translations.en));
  });

  it('has no empty text', () => {
    expect(listTexts(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('uses Swiss spelling in German', () => {
    expect(listTexts(translations.de).filter(([, text]) => text.includes('ß'))).toEqual([]);
  });

  it('never tells a pilot that flying is safe', () => {
    const reassurancePattern = /\b(safe|free to fly|(is|all) clear)\b/i;

    expect(listTexts(translations.en).filter(([, text]) => reassurancePattern.test(text))).toEqual([]);
  });
});
