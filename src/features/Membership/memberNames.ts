import type { Member } from '@favonio/domain';

type MemberName = Pick<Member, 'firstName' | 'lastName'>;

export function formatFullName({ firstName, lastName }: MemberName): string {
  return `${firstName} ${lastName}`;
}

export function getInitials({ firstName, lastName }: MemberName): string {
  return [firstName, lastName].map((name) => Array.from(name)[0]?.toUpperCase()).join('');
}
