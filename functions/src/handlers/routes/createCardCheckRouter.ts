import { LANGUAGES, languageSchema } from '@favonio/domain';
import { Router } from 'express';

import type { AccountContext } from '../../services/accounts/AccountContext';
import { CARD_CHECK_PATH, createCardService } from '../../services/accounts/createCardService';
import { renderCardCheckPage } from './renderCardCheckPage';

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** The page that a membership card's QR code links to. */
export function createCardCheckRouter(context: AccountContext): Router {
  const cardService = createCardService(context);
  return Router().get(CARD_CHECK_PATH, async (request, response) => {
    const language = languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
    const check = await cardService.checkCard(request.query);
    response.set(PAGE_HEADERS).type('html').send(renderCardCheckPage(check, language));
  });
}
