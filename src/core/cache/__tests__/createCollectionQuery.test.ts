import { sitesQuery } from '@/core/models/Site/Site';
import { createTestServices } from '@tests/support/app/createTestServices';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

describe('createCollectionQuery', () => {
  it('keeps a change that the listener delivers during a slow poll', async () => {
    const services = createTestServices();
    services.cache.setEntry(sitesQuery, { value: [createTestSite()], syncToken: '1' });
    const poll = sitesQuery.loadValue(services, services.cache.getEntry(sitesQuery));

    services.cache.setEntry(sitesQuery, { value: [createTestSite({ status: 'closed' })], syncToken: '2' });

    expect((await poll).value[0]?.status).toBe('closed');
  });
});
