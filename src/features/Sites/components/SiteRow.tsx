import type { Site } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { siteImages } from '../map/siteImages';
import { siteStatusStyles } from '../siteStatusStyles';
import { SiteSymbol } from './SiteSymbol';

interface SiteRowProps {
  site: Site;
  /** Defaults to the type and altitude. Any status but open precedes it. */
  subtitle?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Defaults to opening the site. */
  onPress?: () => void;
}

export function SiteRow({ site, subtitle, trailing, onPress }: SiteRowProps) {
  const { t } = useTranslation('sites');
  const navigation = useAppNavigation();
  const { pinBadge } = siteStatusStyles[site.status];
  const description = subtitle ?? `${t(`type.${site.type}`)} · ${site.altitudeM}\u00A0m`;
  return (
    <ListRow
      title={site.name}
      subtitle={site.status === 'open' ? description : `${t(`status.${site.status}`)} · ${description}`}
      leading={
        <View aria-hidden>
          <SiteSymbol site={site} />
          {pinBadge && <Image source={siteImages[pinBadge]} style={styles.badge} />}
        </View>
      }
      trailing={trailing}
      onPress={onPress ?? (() => navigation.push('SiteDetail', { siteId: site.id }))}
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -6 },
});
