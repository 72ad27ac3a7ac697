import type { Club } from '@favonio/domain';

export function getClubSearchText({ name, region }: Club): string {
  return `${name} ${region}`;
}
