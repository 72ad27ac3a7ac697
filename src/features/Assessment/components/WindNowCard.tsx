import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { LoadingState } from '@/components/states/LoadingState';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { Skeleton } from '@/components/states/Skeleton';
import { useRepresentativeStation } from '@/core/models/Assessment/Assessment';
import { OrientationRose } from '@/features/Sites/components/OrientationRose';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import { CurrentAssessment } from './windNow/CurrentAssessment';
import { ForecastDeviation } from './windNow/ForecastDeviation';
import { MeasuredWind } from './windNow/MeasuredWind';

function MissingWind({ explanation }: { explanation: string }) {
  return (
    <>
      <AppText variant="headline" color="textSecondary">
        {MISSING_VALUE}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {explanation}
      </AppText>
    </>
  );
}

/** The rose with the live wind of the most representative station. Only take-offs are assessed. */
export function WindNowCard({ site }: { site: Site }) {
  const { t } = useTranslation('assessment');
  const resource = useRepresentativeStation(site);
  const station = resource.data;

  function renderWind() {
    if (resource.status === 'loading') {
      return (
        <LoadingState>
          <Skeleton width="70%" height={36} />
          <Skeleton width="90%" height={14} />
          <Skeleton width="60%" height={22} />
        </LoadingState>
      );
    }
    const explanation = t(station === null ? 'windNow.noStation' : 'windNow.noReadings');
    return (
      <>
        {station ? <MeasuredWind station={station} /> : <MissingWind explanation={explanation} />}
        {site.type === 'takeoff' && <CurrentAssessment site={site} reading={station?.reading ?? null} />}
      </>
    );
  }

  return (
    <Card>
      <ResourceStatusNotice state={resource} hasData={station !== undefined} errorTitle={t('windNow.error')} />
      <Row gap="lg" justify="center" isWrapping>
        <OrientationRose orientations={site.orientations} wind={station?.reading} isClosed={site.status === 'closed'} />
        <View style={styles.texts}>
          <AppText role="heading" variant="overline" color="textSecondary">
            {t('windNow.title')}
          </AppText>
          {renderWind()}
        </View>
      </Row>
      {station && <ForecastDeviation station={station} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minWidth: 120 },
});
