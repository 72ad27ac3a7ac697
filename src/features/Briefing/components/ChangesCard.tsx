import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { useBriefingChanges, type SavedBriefing } from '@/core/models/Briefing/Briefing';

import { ChangeRow } from './ChangeRow';

export function ChangesCard({ briefing }: { briefing: SavedBriefing }) {
  const { t } = useTranslation('briefing');
  const { changes, ...state } = useBriefingChanges(briefing);
  const isChecked = state.status === 'ready' && !state.isRefreshing;
  return (
    <Card>
      <SectionHeader icon="refresh-cw" title={t('changes.title')} />
      <ResourceStatusNotice state={state} hasData errorTitle={t('changes.error')} />
      {changes.length === 0 ? (
        <AppText color="textSecondary">{t(isChecked ? 'changes.none' : 'changes.notChecked')}</AppText>
      ) : (
        <DividedList>
          {changes.map((change, changeIndex) => (
            <ChangeRow key={changeIndex} change={change} />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
