import { calculateDistanceM, type Site } from '@favonio/domain';
import { least, mean } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapAttribution } from '@/components/map/MapAttribution';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { useShowOnMap } from '../../hooks/useShowOnMap';
import { StaticSiteMap } from '../StaticSiteMap';

const PIN_PADDING = { top: 32, right: 52, bottom: 48, left: 52 };

function findCentralSite(sites: Site[]): Site | undefined {
  const centroid = { lat: mean(sites, (site) => site.lat) ?? 0, lon: mean(sites, (site) => site.lon) ?? 0 };
  return least(sites, (site) => calculateDistanceM(site, centroid));
}

export function ClubMap({ sites }: { sites: Site[] }) {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const showOnMap = useShowOnMap();
  if (sites.length === 0) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <StaticSiteMap
        sites={sites}
        label={t('detail.showOnMap')}
        padding={PIN_PADDING}
        isClustered
        onPress={() => showOnMap(findCentralSite(sites))}
      />
      <MapAttribution />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 220,
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
