import type { Site } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { SiteStatusBadge } from './SiteStatusBadge';
import { SiteSymbol } from './SiteSymbol';

interface SiteRowProps {
  site: Site;
  /** Defaults to the type and altitude. */
  subtitle?: string;
  /** Defaults to a status badge, or a chevron for an open site. */
  trailing?: ReactNode;
  /** Defaults to opening the site. */
  onPress?: () => void;
}

export function SiteRow({ site, subtitle, trailing, onPress }: SiteRowProps) {
  const { t } = useTranslation('sites');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={site.name}
      subtitle={subtitle ?? `${t(`type.${site.type}`)} · ${site.altitudeM} m`}
      leading={<SiteSymbol site={site} />}
      trailing={trailing ?? (site.status === 'open' ? undefined : <SiteStatusBadge status={site.status} />)}
      onPress={onPress ?? (() => navigation.push('SiteDetail', { siteId: site.id }))}
    />
  );
}
