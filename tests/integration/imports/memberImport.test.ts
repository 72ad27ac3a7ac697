import { Timestamp } from 'firebase-admin/firestore';

import { licenceImport } from '../../../scripts/imports/kinds/licenceImport';
import { memberImport } from '../../../scripts/imports/kinds/memberImport';
import { createImportContext } from './createImportContext';

const HEADER = 'id;memberNo;firstName;lastName;birthDate;email;clubIds;membershipStatus;validUntil;roles';
const EVA = 'eva;00417;Eva;Roth;24.03.1979;Eva@Example.org;club-a;active;31.12.2027;admin';
const URS = 'urs;00418;Urs;Keller;01.02.1980;;;active;31.12.2027;';
const LICENCE_HEADER = 'id;memberId;category;level;number;issuedOn;endorsements';

async function createContextWithMember() {
  const context = await createImportContext();
  await context.runImport(memberImport, [HEADER, EVA]);
  return context;
}

describe('the member import', () => {
  it('creates the first administrator, with the address in a server-only document', async () => {
    const { readDocument } = await createContextWithMember();

    expect(await readDocument('members/eva')).toEqual({
      authSubject: null,
      memberNo: '00417',
      firstName: 'Eva',
      lastName: 'Roth',
      birthDate: '1979-03-24',
      clubIds: ['club-a'],
      membershipStatus: 'active',
      validUntil: '2027-12-31',
      roles: ['member', 'admin'],
      editorClubIds: [],
      searchTerms: expect.arrayContaining(['roth', '417']),
    });
    expect(await readDocument('memberContacts/eva')).toEqual({ email: 'eva@example.org' });
  });

  it('writes nothing when the same file is imported again', async () => {
    const { runImport } = await createContextWithMember();

    const { lines } = await runImport(memberImport, [HEADER, EVA]);

    expect(lines).toEqual(['1 valid, 0 invalid', '0 created, 0 updated, 1 unchanged, 0 skipped']);
  });

  it('applies changes of the register without --update', async () => {
    const { runImport, readDocument } = await createContextWithMember();

    await runImport(memberImport, [HEADER, EVA.replace('active', 'lapsed').replace('Roth', 'Frei')]);

    expect(await readDocument('members/eva')).toMatchObject({
      membershipStatus: 'lapsed',
      searchTerms: expect.arrayContaining(['frei']),
    });
  });

  it('keeps the roles and the sign-in state that the app has set', async () => {
    const { firestore, runImport, readDocument } = await createContextWithMember();
    const appFields = {
      roles: ['member', 'editor'],
      editorClubIds: ['club-a'],
      authSubject: 'eva',
      sessionsValidFrom: Timestamp.fromMillis(1000),
    };
    await firestore.doc('members/eva').update(appFields);

    await runImport(memberImport, [HEADER, EVA.replace('2027', '2028')], { shouldUpdate: true });

    expect(await readDocument('members/eva')).toMatchObject({ ...appFields, validUntil: '2028-12-31' });
  });

  it.each([
    ['new@example.org', { email: 'new@example.org' }],
    ['', undefined],
  ])('replaces the contact address with %j', async (email, expectedContact) => {
    const { runImport, readDocument } = await createContextWithMember();

    await runImport(memberImport, [HEADER, EVA.replace('Eva@Example.org', email)]);

    expect(await readDocument('memberContacts/eva')).toEqual(expectedContact);
  });

  it('keeps the contact address if the file has no email column', async () => {
    const { runImport, readDocument } = await createContextWithMember();

    await runImport(memberImport, ['id;validUntil', 'eva;31.12.2028'], { shouldUpdate: true });

    expect(await readDocument('memberContacts/eva')).toEqual({ email: 'eva@example.org' });
  });

  it('reports members who are missing from the file', async () => {
    const { runImport } = await createContextWithMember();

    const { lines } = await runImport(memberImport, [HEADER, URS]);

    expect(lines).toContain('Missing from the file and left unchanged: eva');
  });

  it('refuses a member number that a stored member holds', async () => {
    const { runImport } = await createContextWithMember();

    const { lines } = await runImport(memberImport, [HEADER, URS.replace('00418', '00417')]);

    expect(lines[0]).toBe('Row 2, column memberNo: The member with the id "eva" has this number');
  });
});

describe('the licence import', () => {
  it('creates a licence', async () => {
    const { runImport, readDocument } = await createContextWithMember();

    await runImport(licenceImport, [LICENCE_HEADER, 'l1;eva;Hang glider;Pilot;0954;21.5.2016;Winch launch, Radio']);

    expect(await readDocument('licences/l1')).toEqual({
      memberId: 'eva',
      category: 'hangGlider',
      level: 'pilot',
      number: '0954',
      issuedOn: '2016-05-21',
      validUntil: null,
      endorsements: ['Winch launch', 'Radio'],
    });
  });

  it('refuses a licence of an unknown member', async () => {
    const { runImport } = await createImportContext();

    const { lines } = await runImport(licenceImport, [LICENCE_HEADER, 'l1;eva;paraglider;pilot;0954;21.5.2016;']);

    expect(lines[0]).toBe('Row 2, column memberId: No member has the id "eva"');
  });
});
