import { formatMemberNo, type Language } from '@favonio/domain';
import { DateTime } from 'luxon';

import type { CardCheck } from '../../services/accounts/createCardService';

const PAGE_TEXTS: Record<Language, Record<'valid' | 'notValid' | 'memberNo' | 'validUntil', string>> = {
  en: { valid: 'Valid', notValid: 'Not valid', memberNo: 'Member no.', validUntil: 'Expiry date' },
  de: { valid: 'Gültig', notValid: 'Nicht gültig', memberNo: 'Mitglied-Nr.', validUntil: 'Ablaufdatum' },
  fr: { valid: 'Valable', notValid: 'Non valable', memberNo: 'N° de membre', validUntil: 'Échéance' },
  it: { valid: 'Valida', notValid: 'Non valida', memberNo: 'N. di socio', validUntil: 'Scadenza' },
};

const STYLE_SHEET = `
  :root { color-scheme: light dark; font-family: Roboto, system-ui, sans-serif; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; }
  main { width: min(358px, 100vw - 32px); border: 1px solid #8884; border-radius: 20px; overflow: hidden; }
  header { padding: 40px 20px; text-align: center; color: #FFF; background: #C62828; }
  header.valid { background: linear-gradient(135deg, #14532D, #2E7D32); }
  svg { width: 88px; fill: none; stroke: #FFF; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round; }
  h1 { margin: 12px 0 0; font-size: 2rem; }
  dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 16px; margin: 20px; }
  dt { font-size: 0.75rem; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; opacity: 0.7; }
  dd { margin: 4px 0 0; font-size: 1.4rem; font-weight: 700; }`;

const CHECK_MARK_PATH = 'M7.5 12.5l3 3 6-7';
const CROSS_PATH = 'M8.5 8.5l7 7m0-7l-7 7';

/** Both values are signed and match patterns without HTML metacharacters, so they need no escaping. */
function renderDetails({ card }: CardCheck, language: Language): string {
  if (card === null) {
    return '';
  }
  const texts = PAGE_TEXTS[language];
  return `<dl>
    <div><dt>${texts.memberNo}</dt><dd>${formatMemberNo(card.memberNo)}</dd></div>
    <div><dt>${texts.validUntil}</dt><dd>${DateTime.fromISO(card.validUntil).toFormat('dd.MM.yyyy')}</dd></div>
  </dl>`;
}

export function renderCardCheckPage(check: CardCheck, language: Language): string {
  const texts = PAGE_TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Favonio</title>
<style>${STYLE_SHEET}</style>
<main>
  <header class="${check.isValid ? 'valid' : ''}">
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="12" cy="12" r="10"/><path d="${check.isValid ? CHECK_MARK_PATH : CROSS_PATH}"/>
    </svg>
    <h1>${check.isValid ? texts.valid : texts.notValid}</h1>
  </header>
  ${renderDetails(check, language)}
</main>
</html>`;
}
