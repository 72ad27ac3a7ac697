import type { Member } from '@favonio/domain';
import request from 'supertest';

import { createLoopbackAccountDependencies } from '@dev/functions/createDevAccountDependencies';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createCardCheckRouter } from '@functions/handlers/routes/createCardCheckRouter';
import { createCardService } from '@functions/services/accounts/createCardService';
import { invokeCallable } from '@tests/support/backend/invokeCallable';
import { createTestMember } from '@tests/support/fixtures/createTestMember';

import { setUpAccountTest } from './setUpAccountTest';

async function setUpCardTest(memberOverrides?: Partial<Member>) {
  const { context, callables } = await setUpAccountTest(memberOverrides);
  const app = createHttpApp(context, [createCardCheckRouter(context)]);
  const { checkUrl } = await invokeCallable(callables.issueMembershipCard, null, { claims: { uid: 'mira' } });

  function fetchPage(url = checkUrl, language = 'en') {
    const { search } = new URL(url ?? '');
    return request(app).get(`/card${search}`).set('Accept-Language', language);
  }

  async function fetchVisibleText(url = checkUrl, language = 'en'): Promise<string | undefined> {
    const { text } = await fetchPage(url, language);
    return text
      .split('<main>')[1]
      ?.replace(/(<[^>]*>|\s)+/g, ' ')
      .trim();
  }

  return { ...context, context, checkUrl, fetchPage, fetchVisibleText };
}

describe('issueMembershipCard', () => {
  it('links to the check page with number, date and signature', async () => {
    const { checkUrl } = await setUpCardTest();

    expect(checkUrl).toMatch(
      /^https:\/\/backend\.test\/api\/card\?memberNo=48213&validUntil=2027-12-31&signature=[\w-]{86}$/,
    );
  });

  it.each<Partial<Member>>([
    { membershipStatus: 'lapsed' },
    { membershipStatus: 'suspended' },
    { validUntil: '2027-04-15' },
  ])('signs nothing for %j', async (memberOverrides) => {
    expect((await setUpCardTest(memberOverrides)).checkUrl).toBeNull();
  });
});

describe('GET /card', () => {
  it.each([
    ['en-GB', 'Valid Member no. 48 213 Expiry date 31.12.2027'],
    ['de-CH', 'Gültig Mitglied-Nr. 48 213 Ablaufdatum 31.12.2027'],
    ['es', 'Valid Member no. 48 213 Expiry date 31.12.2027'],
  ])('shows only validity, number and date for Accept-Language %s', async (language, expectedText) => {
    const { checkUrl, fetchVisibleText } = await setUpCardTest();

    expect(await fetchVisibleText(checkUrl, language)).toBe(expectedText);
  });

  it('forbids caching', async () => {
    const { fetchPage } = await setUpCardTest();

    expect((await fetchPage()).headers['cache-control']).toBe('no-store');
  });

  it.each<[string, (url: string) => string]>([
    ['another memberNo', (url) => url.replace('48213', '48214')],
    ['a later validUntil', (url) => url.replace('2027-12-31', '2028-12-31')],
    ['a truncated signature', (url) => url.slice(0, -1)],
    ['altered padding bits', (url) => url.slice(0, -1) + String.fromCharCode(url.charCodeAt(url.length - 1) + 1)],
    ['no signature', (url) => url.replace(/&signature=.*/, '')],
    ['a repeated memberNo', (url) => `${url}&memberNo=1`],
    ['markup as memberNo', (url) => url.replace('48213', '<b>Valid</b>')],
  ])('refuses a payload with %s and shows none of it', async (_description, alterUrl) => {
    const { checkUrl, fetchVisibleText } = await setUpCardTest();

    expect(await fetchVisibleText(alterUrl(checkUrl ?? ''))).toBe('Not valid');
  });

  it('refuses a payload signed with another key', async () => {
    const { context, fetchVisibleText } = await setUpCardTest();
    const accounts = createLoopbackAccountDependencies(0, 'another key');

    const { checkUrl } = createCardService({ ...context, accounts }).issueCard(createTestMember());

    expect(await fetchVisibleText(checkUrl)).toBe('Not valid');
  });

  it.each([
    [{ membershipStatus: 'suspended' }, 'Not valid Member no. 48 213 Expiry date 31.12.2027'],
    [{ validUntil: '2027-03-31' }, 'Not valid Member no. 48 213 Expiry date 31.03.2027'],
  ])('follows the change %j after the card was issued', async (changes, expectedText) => {
    const { firestore, fetchVisibleText } = await setUpCardTest();

    await firestore.doc('members/mira').update(changes);

    expect(await fetchVisibleText()).toBe(expectedText);
  });

  it.each([
    ['2027-12-31T23:59:59+01:00', /^Valid/],
    ['2028-01-01T00:00:00+01:00', /^Not valid/],
  ])('judges the card at %s by its own date, even after a renewal', async (time, expectedPattern) => {
    const { clock, firestore, fetchVisibleText } = await setUpCardTest();
    await firestore.doc('members/mira').update({ validUntil: '2028-12-31' });

    clock.setTime(Date.parse(time));

    expect(await fetchVisibleText()).toMatch(expectedPattern);
  });
});
