import { createHttpClient, type FetchFunction } from '../createHttpClient';

const FEED_URL = 'https://provider.test/feed';

function createTestClient(fetchUrl: FetchFunction) {
  return createHttpClient(fetchUrl, 'Favonio');
}

describe('createHttpClient', () => {
  it('sends the user agent and the ETag', async () => {
    const fetchUrl = jest.fn().mockResolvedValue(new Response(null, { status: 304 }));

    await createTestClient(fetchUrl).fetchBytes(FEED_URL, { etag: '"v1"' });

    expect(fetchUrl.mock.calls[0][1].headers).toEqual({ 'User-Agent': 'Favonio', 'If-None-Match': '"v1"' });
  });

  it.each([403, 429, 503])('rejects HTTP %d with its status', async (status) => {
    const client = createTestClient(async () => new Response('', { status }));

    await expect(client.fetchBytes(FEED_URL)).rejects.toMatchObject({ name: 'ProviderError', httpStatus: status });
  });

  it('rejects an HTML body where JSON is expected', async () => {
    const client = createTestClient(async () => new Response('<html></html>'));

    await expect(client.fetchJson(FEED_URL)).rejects.toThrow(`GET ${FEED_URL} returned invalid JSON`);
  });

  it('aborts after timeoutMs', async () => {
    const client = createTestClient(
      (_url, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
    );

    await expect(client.fetchJson(FEED_URL, { timeoutMs: 5 })).rejects.toThrow(`GET ${FEED_URL} failed`);
  });
});
