import { getEffectiveMembershipStatus, type Member } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { OfflineLabel } from '@/components/states/OfflineLabel';
import { useToday } from '@/hooks/useToday';

import { useCardState } from '../../hooks/useCardState';
import { PanelCard } from '../PanelCard';
import { SyncTime } from '../SyncTime';
import { CardCode, CardCodeSkeleton } from './CardCode';
import { CardFace } from './CardFace';

export function CardTab({ member }: { member: Member }) {
  const { t } = useTranslation('membership');
  const { card, membership, syncedAtMs } = useCardState(member);
  const status = getEffectiveMembershipStatus(membership, useToday());
  const cardFace = <CardFace member={member} membership={membership} />;

  if (status !== 'active') {
    return (
      <PanelCard panel={cardFace}>
        <AppText>{t(`card.advice.${status}`)}</AppText>
        {card.status === 'offline' ? <OfflineLabel syncedAtMs={syncedAtMs} /> : <SyncTime syncedAtMs={syncedAtMs} />}
      </PanelCard>
    );
  }
  return (
    <PanelCard panel={cardFace}>
      <AsyncPanel
        resource={card}
        errorTitle={t(card.data ? 'card.refreshFailed' : 'card.loadFailed')}
        skeleton={<CardCodeSkeleton />}
      >
        {({ checkUrl }) => checkUrl !== null && <CardCode checkUrl={checkUrl} syncedAtMs={syncedAtMs} />}
      </AsyncPanel>
    </PanelCard>
  );
}
