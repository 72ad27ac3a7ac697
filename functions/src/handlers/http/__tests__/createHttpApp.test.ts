import { Router, type RequestHandler } from 'express';
import request from 'supertest';
import { z } from 'zod';

import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';

import { ProviderError } from '../../../providers/ProviderError';
import { createHttpApp } from '../createHttpApp';
import { parseRequest } from '../parseRequest';
import { sendJson } from '../responses';

const sendValue: RequestHandler = (_request, response) => sendJson(response, { value: 1 });
const throwProviderError: RequestHandler = () => {
  throw new ProviderError('GET https://provider.test/feed returned HTTP 503');
};

function createTestApp(handler: RequestHandler, logger = new FakeLogger()) {
  return createHttpApp({ clock: new FakeClock(1000), logger, allowedOrigins: [] }, [Router().get('/value', handler)]);
}

describe('createHttpApp', () => {
  it('answers 304 with the server time when the ETag matches', async () => {
    const app = createTestApp(sendValue);
    const firstResponse = await request(app).get('/value');

    const response = await request(app)
      .get('/value')
      .set('If-None-Match', String(firstResponse.get('ETag')));

    expect(response.status).toBe(304);
    expect(response.get('X-Server-Time')).toBe('1000');
  });

  it('answers 404 for an unknown route', async () => {
    const response = await request(createTestApp(sendValue)).get('/unknown');

    expect(response.body).toEqual({ code: 'notFound', message: 'No route matches GET /unknown' });
  });

  it('answers 400 and names an invalid parameter', async () => {
    const app = createTestApp(({ query }) => parseRequest(z.object({ lat: z.coerce.number() }), query));

    const response = await request(app).get('/value?lat=north');

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/^lat: /);
  });

  it('answers 502 without the provider address when a provider fails', async () => {
    const response = await request(createTestApp(throwProviderError)).get('/value');

    expect(response.status).toBe(502);
    expect(response.text).not.toContain('provider.test');
  });

  it('logs the cause when a provider fails', async () => {
    const logger = new FakeLogger();

    await request(createTestApp(throwProviderError, logger)).get('/value');

    expect(logger.getText()).toContain('returned HTTP 503');
  });
});
