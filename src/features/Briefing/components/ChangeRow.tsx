import type { BriefingChange } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useAssessmentTexts } from '@/features/Assessment/hooks/useAssessmentTexts';
import { formatFoehnTitle } from '@/features/Foehn/text/foehnLabels';
import { useFormatters } from '@/hooks/useFormatters';

export function ChangeRow({ change }: { change: BriefingChange }) {
  const { t } = useTranslation(['briefing', 'sites']);
  const { t: translateFoehn } = useTranslation('foehn');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { formatSummary } = useAssessmentTexts();

  if (change.type === 'foehn') {
    return (
      <ListRow
        icon="wind"
        title={formatFoehnTitle(change.after, translateFoehn)}
        subtitle={t('changes.before', { before: formatFoehnTitle(change.before, translateFoehn) })}
        onPress={() => navigation.navigate('Foehn')}
      />
    );
  }

  const { site } = change;
  const openSite = () => navigation.navigate('SiteDetail', { siteId: site.id });
  if (change.type === 'status') {
    const title = `${site.name} · ${t(`sites:status.${site.status}`)}`;
    return (
      <ListRow
        icon="flag"
        title={title}
        subtitle={t('changes.before', { before: t(`sites:status.${change.before}`) })}
        onPress={openSite}
      />
    );
  }
  if (change.type === 'window') {
    const subtitle = t('changes.window', { after: formatSummary(change.after), before: formatSummary(change.before) });
    return (
      <ListRow
        icon="clock"
        title={`${site.name} · ${formatDate(change.date, 'longWeekday')}`}
        subtitle={subtitle}
        onPress={openSite}
      />
    );
  }
  return (
    <ListRow
      icon="info"
      title={`${site.name} · ${t(`changes.${change.type}`)}`}
      subtitle={change.notice.text}
      onPress={openSite}
    />
  );
}
