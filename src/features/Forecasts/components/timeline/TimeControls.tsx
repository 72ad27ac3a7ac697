import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSlider } from '@/components/AppSlider';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

import type { ForecastView } from '../../hooks/useForecastView';
import { PlayButton } from './PlayButton';
import { TimeMarks } from './TimeMarks';

export function TimeControls({ view: { productId, timeline, playback } }: { view: ForecastView }) {
  const { t } = useTranslation('forecasts');
  const { formatTime } = useFormatters();
  const { times, selectedIndex, selectedTime } = timeline;
  if (selectedTime === undefined) {
    return null;
  }

  function handleValueChange(index: number): void {
    playback.setIsPlaying(false);
    timeline.selectIndex(index);
  }

  return (
    <Row gap="md">
      <PlayButton playback={playback} isDisabled={times.length < 2} />
      <View style={styles.track}>
        <AppSlider
          // On iOS a new value is applied before a new maximum, and would be clamped to the old one.
          key={times.length}
          accessibilityLabel={t('timeline.time')}
          aria-valuetext={formatTime(selectedTime, 'weekdayDateAndTime')}
          disabled={times.length < 2}
          maximumValue={Math.max(1, times.length - 1)}
          step={1}
          value={selectedIndex}
          onValueChange={handleValueChange}
        />
        <TimeMarks
          firstTime={Math.min(...times)}
          lastTime={Math.max(...times)}
          selectedTime={selectedTime}
          unit={productId === 'radar' ? 'hour' : 'day'}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, marginTop: -spacing.sm },
});
