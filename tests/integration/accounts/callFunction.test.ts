import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { z } from 'zod';

import { callFunction } from '@/core/services/callFunction';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@dev/stackAddresses';

const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
const app = initializeApp({ projectId: DEV_PROJECT_ID });
const functions = getFunctions(app, `http://${LOOPBACK_HOST}`);

function callCounter(): Promise<number> {
  return callFunction(functions, 'getCount', null, z.int());
}

afterAll(() => deleteApp(app));

describe('callFunction with the Functions SDK', () => {
  it('returns the parsed result', async () => {
    fetchMock.mockResolvedValueOnce(Response.json({ result: 7 }));

    expect(await callCounter()).toBe(7);
  });

  it('reports a network failure as a ConnectionError', async () => {
    await expect(callCounter()).rejects.toMatchObject({ name: 'ConnectionError' });
  });

  it("reports a captive portal's page as a ConnectionError", async () => {
    fetchMock.mockResolvedValueOnce(new Response('<html>Welcome</html>'));

    await expect(callCounter()).rejects.toMatchObject({ name: 'ConnectionError' });
  });

  it.each([
    ['RESOURCE_EXHAUSTED', 429, { name: 'RefusedRequestError', reason: 'rateLimited' }],
    ['UNAUTHENTICATED', 401, { name: 'RefusedRequestError', reason: 'unauthenticated' }],
    ['UNKNOWN', 500, { code: 'functions/unknown' }],
  ])('converts %s (HTTP %i) to %j', async (status, httpStatus, expectedError) => {
    fetchMock.mockResolvedValueOnce(Response.json({ error: { status } }, { status: httpStatus }));

    await expect(callCounter()).rejects.toMatchObject(expectedError);
  });
});
