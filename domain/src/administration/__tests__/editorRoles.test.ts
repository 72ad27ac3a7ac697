import { applyEditorRole } from '../editorRoles';

describe('applyEditorRole', () => {
  it('adds the editor role with the first club', () => {
    const fields = applyEditorRole({ roles: ['member'], editorClubIds: [] }, { clubId: 'a', isEditor: true });

    expect(fields).toEqual({ roles: ['member', 'editor'], editorClubIds: ['a'] });
  });

  it('lists a club once when the role is granted twice', () => {
    const fields = applyEditorRole({ roles: ['editor'], editorClubIds: ['a'] }, { clubId: 'a', isEditor: true });

    expect(fields.editorClubIds).toEqual(['a']);
  });

  it('keeps the editor role while another club remains', () => {
    const fields = applyEditorRole({ roles: ['editor'], editorClubIds: ['a', 'b'] }, { clubId: 'a', isEditor: false });

    expect(fields).toEqual({ roles: ['editor'], editorClubIds: ['b'] });
  });

  it('removes only the editor role with the last club', () => {
    const fields = applyEditorRole(
      { roles: ['member', 'editor', 'admin'], editorClubIds: ['a'] },
      { clubId: 'a', isEditor: false },
    );

    expect(fields).toEqual({ roles: ['member', 'admin'], editorClubIds: [] });
  });
});
