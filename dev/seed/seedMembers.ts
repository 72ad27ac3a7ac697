import { getZurichDateTime } from '@favonio/domain';

import type { ServiceContext } from '@functions/BackendDependencies';

import { sampleMembers } from './sampleMembers';
import { writeMemberRecord } from './writeMemberRecord';

export async function seedMembers({ firestore, clock }: ServiceContext): Promise<void> {
  const currentYear = getZurichDateTime(clock.getNowMs()).year;
  const getYearEnd = (yearOffset: number) => `${currentYear + yearOffset}-12-31`;

  for (const { licences, loginDescription, validUntilYearOffset, ...memberFields } of sampleMembers) {
    await writeMemberRecord(
      firestore,
      { ...memberFields, authSubject: null, validUntil: getYearEnd(validUntilYearOffset) },
      licences.map(({ validUntilYearOffset: yearOffset, ...licenceFields }) => ({
        ...licenceFields,
        validUntil: yearOffset === undefined ? null : getYearEnd(yearOffset),
      })),
    );
  }
}
