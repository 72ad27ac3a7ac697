export { createAccountRepository, type AccountRepository } from './createAccountRepository';
export { createMemberRepository, type MemberRepository } from './createMemberRepository';
export { memberRecordSource, useCurrentMember, useLicences, useMemberRecord, useMembershipCard } from './memberHooks';
export { createMemberQuery, useMemberQuery, type MemberDataSource } from './memberQueries';
export { getSessionMemberId, setSessionMemberId, useSessionMemberId } from './sessionStore';
