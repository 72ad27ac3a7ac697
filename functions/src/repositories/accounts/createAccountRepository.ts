import { memberContactSchema, memberSchema, type Member } from '@favonio/domain';
import { Timestamp, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

interface Account {
  member: Member;
  /** 0 unless the account has been deleted before. */
  sessionsValidFromMs: number;
}

function parseMember(snapshot: DocumentSnapshot): Member {
  return memberSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function createAccountRepository(firestore: Firestore) {
  const members = firestore.collection('members');

  return {
    async findAccount(memberId: string): Promise<Account | null> {
      const snapshot = await members.doc(memberId).get();
      if (!snapshot.exists) {
        return null;
      }
      return { member: parseMember(snapshot), sessionsValidFromMs: snapshot.get('sessionsValidFrom')?.toMillis() ?? 0 };
    },

    async findMemberByNumber(memberNo: string): Promise<Member | null> {
      const [snapshot] = (await members.where('memberNo', '==', memberNo).limit(1).get()).docs;
      return snapshot ? parseMember(snapshot) : null;
    },

    async findEmailAddress(memberId: string): Promise<string | null> {
      const snapshot = await firestore.collection('memberContacts').doc(memberId).get();
      return memberContactSchema.safeParse(snapshot.data()).data?.email ?? null;
    },

    async linkAuthSubject(memberId: string): Promise<Member> {
      await members.doc(memberId).update({ authSubject: memberId });
      return parseMember(await members.doc(memberId).get());
    },

    async unlinkAuthSubject(memberId: string, sessionsValidFromMs: number): Promise<void> {
      const sessionsValidFrom = Timestamp.fromMillis(sessionsValidFromMs);
      await members.doc(memberId).update({ authSubject: null, sessionsValidFrom });
    },
  };
}
