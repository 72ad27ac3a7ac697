import type { Credit } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CreditLink } from '@/components/CreditLink';
import { spacing } from '@/constants/layout';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import type { PointAirspace } from '@/core/models/Airspace/Airspace';
import { terrainManifestQuery } from '@/core/models/Terrain/Terrain';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

interface GeodataFooterProps {
  airspace: Resource<PointAirspace>;
  hazardCredits: Credit[];
}

/** The date of the airspace data, the time of the last sync, and the credits of all sources. */
export function GeodataFooter({ airspace: { data, syncedAtMs }, hazardCredits }: GeodataFooterProps) {
  const { t } = useTranslation('airspace');
  const { formatTime, formatPastTime } = useFormatters();
  const today = useToday();
  const terrainCredit = useCachedQuery(terrainManifestQuery).data?.credit;
  const credits = [data?.manifest.credit, ...hazardCredits, terrainCredit].filter((credit) => credit !== undefined);
  const distinctCredits = [...new Map(credits.map((credit) => [credit.text, credit])).values()];

  return (
    <View>
      {data && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('footer.dataDate', { date: formatTime(data.manifest.retrievedAtMs, 'date') })}
        </AppText>
      )}
      {syncedAtMs !== undefined && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('footer.syncTime', { time: formatPastTime(syncedAtMs, today) })}
        </AppText>
      )}
      <View style={styles.credits}>
        {distinctCredits.map((credit) => (
          <CreditLink key={credit.text} credit={credit} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
});
