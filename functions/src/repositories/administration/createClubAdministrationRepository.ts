import { applyEditorRole, memberSummarySchema, type MemberSummary, type SetEditorRoleRequest } from '@favonio/domain';
import { FieldValue, type DocumentSnapshot, type Firestore, type Transaction } from 'firebase-admin/firestore';

function updateEditorRole(
  transaction: Transaction,
  memberDocument: DocumentSnapshot,
  change: Omit<SetEditorRoleRequest, 'memberId'>,
): MemberSummary {
  const member = memberSummarySchema.parse({ ...memberDocument.data(), id: memberDocument.id });
  const roleFields = applyEditorRole(member, change);
  transaction.update(memberDocument.ref, roleFields);
  return { ...member, ...roleFields };
}

/** The transactions that keep clubs and their editors consistent. */
export function createClubAdministrationRepository(firestore: Firestore) {
  const clubs = firestore.collection('clubs');
  const members = firestore.collection('members');
  const sites = firestore.collection('sites');

  async function hasClub(transaction: Transaction, clubId: string): Promise<boolean> {
    const clubDocument = await transaction.get(clubs.doc(clubId));
    return clubDocument.exists && clubDocument.get('deletedAt') === undefined;
  }

  return {
    /** Returns null if the member does not exist, or if the club to be granted does not. */
    writeEditorRole({ memberId, clubId, isEditor }: SetEditorRoleRequest): Promise<MemberSummary | null> {
      return firestore.runTransaction(async (transaction) => {
        const memberDocument = await transaction.get(members.doc(memberId));
        if (!memberDocument.exists || (isEditor && !(await hasClub(transaction, clubId)))) {
          return null;
        }
        return updateEditorRole(transaction, memberDocument, { clubId, isEditor });
      });
    },

    /** Also revokes the club's editor roles. Returns false, and changes nothing, if the club has a site. */
    deleteClubWithoutSites(clubId: string): Promise<boolean> {
      return firestore.runTransaction(async (transaction) => {
        const clubSites = await transaction.get(sites.where('clubId', '==', clubId).limit(1));
        if (!clubSites.empty) {
          return false;
        }
        const editors = await transaction.get(members.where('editorClubIds', 'array-contains', clubId));
        if (await hasClub(transaction, clubId)) {
          const serverTime = FieldValue.serverTimestamp();
          transaction.update(clubs.doc(clubId), { deletedAt: serverTime, updatedAt: serverTime });
        }
        editors.forEach((editor) => updateEditorRole(transaction, editor, { clubId, isEditor: false }));
        return true;
      });
    },
  };
}
