import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { OverdueRunNotice } from '@/components/forecast/OverdueRunNotice';
import { useRunLabel } from '@/components/forecast/runLabels';
import { IconButton } from '@/components/IconButton';
import { PullToRefresh } from '@/components/screen/PullToRefresh';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useContentPadding } from '@/components/screen/useContentPadding';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { layout } from '@/constants/layout';
import { useProfileForecast } from '@/core/models/PointForecast/PointForecast';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { formatPosition } from '@/utils/formatPosition';

import { useHourSelection } from '../hooks/useHourSelection';
import type { EmagramParams } from '../parseEmagramParams';
import { DaySelector } from './DaySelector';
import { EmagramSkeleton } from './EmagramSkeleton';
import { ExpiredForecast } from './ExpiredForecast';
import { HourStepper } from './HourStepper';
import { SoundingCards } from './SoundingCards';

/** The stepper stays below the scrolling content, so that it is in reach while the chart is in view. */
export function PositionEmagram({ name, timeMs, ...position }: EmagramParams) {
  const { t } = useTranslation('emagram');
  const navigation = useAppNavigation();
  const contentPadding = useContentPadding();
  const profile = useProfileForecast(position);
  const runLabel = useRunLabel(profile.data);
  const selection = useHourSelection(profile.data, timeMs);

  const showOnMap = () => navigation.popTo('Tabs', { screen: 'LiveMap', params: position });
  const header = (
    <ScreenHeader
      title={`${t('title')} · ${name ?? formatPosition(position)}`}
      subtitle={runLabel}
      actions={<IconButton icon="map-pin" label={t('showOnMap')} onPress={showOnMap} />}
    />
  );

  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[contentPadding, styles.content]} refreshControl={<PullToRefresh />}>
        <AsyncPanel resource={profile} errorTitle={t('loadFailed')} skeleton={<EmagramSkeleton />}>
          {(forecast) => (
            <>
              <OverdueRunNotice run={forecast} />
              {selection ? (
                <>
                  <DaySelector dates={selection.dates} selectedDate={selection.date} onSelect={selection.selectDate} />
                  <SoundingCards forecast={forecast} timeMs={selection.timeMs} />
                </>
              ) : (
                <Card>
                  <ExpiredForecast />
                </Card>
              )}
              <ForecastSource run={forecast} />
            </>
          )}
        </AsyncPanel>
      </ScrollView>
      {selection && (
        <View style={contentPadding}>
          <HourStepper selection={selection} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: layout.cardGap },
});
