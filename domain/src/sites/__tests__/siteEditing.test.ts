import { createTestMember } from '@tests/support/fixtures/createTestMember';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { canCreateSites, canEditSite, createNewSiteInput, listChangedSiteFields } from '../siteEditing';

const MEMBERS = {
  guest: null,
  member: createTestMember(),
  editor: createTestMember({ roles: ['member', 'editor'], editorClubIds: ['club-a'] }),
  admin: createTestMember({ roles: ['member', 'admin'] }),
};

describe('canEditSite', () => {
  it.each([
    ['guest', {}, false],
    ['member', {}, false],
    ['editor', {}, true],
    ['editor', { clubId: 'club-b' }, false],
    ['editor', { status: 'retired' }, false],
    ['admin', { status: 'retired' }, true],
  ] as const)('for %s and %j returns %s', (role, siteOverrides, expected) => {
    expect(canEditSite(MEMBERS[role], createTestSite(siteOverrides))).toBe(expected);
  });
});

describe('canCreateSites', () => {
  it.each([
    ['guest', false],
    ['member', false],
    ['editor', true],
    ['admin', true],
  ] as const)('for %s returns %s', (role, expected) => {
    expect(canCreateSites(MEMBERS[role])).toBe(expected);
  });
});

describe('createNewSiteInput', () => {
  it.each([
    ['editor', undefined, 'club-a'],
    ['editor', 'club-b', 'club-a'],
    ['admin', 'club-b', 'club-b'],
    ['admin', undefined, ''],
  ] as const)('for %s and the preset %s selects the club "%s"', (role, clubId, expectedClubId) => {
    expect(createNewSiteInput(MEMBERS[role], { clubId }).clubId).toBe(expectedClubId);
  });

  it('rounds a preset position to five decimals', () => {
    expect(createNewSiteInput(MEMBERS.editor, { lat: 46.1234567, lon: 7.7654321 })).toMatchObject({
      lat: 46.12346,
      lon: 7.76543,
    });
  });
});

describe('listChangedSiteFields', () => {
  it('lists edited fields and ignores the metadata', () => {
    const editedSite = createTestSite({ orientations: ['S', 'SW'], status: 'closed', revision: 2, updatedBy: 'admin' });

    expect(listChangedSiteFields(createTestSite(), editedSite)).toEqual(['orientations', 'status']);
  });
});
