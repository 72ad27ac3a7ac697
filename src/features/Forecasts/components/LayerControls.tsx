import {
  EUROPE_OPTIONS,
  FORECAST_REGIONS,
  REGIONAL_OPTIONS,
  toggleEuropeOption,
  type ForecastSelection,
} from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { layout, shadow, spacing } from '@/constants/layout';
import { updateForecastSelection } from '@/core/models/ForecastMap/ForecastMap';

export function LayerControls({ selection }: { selection: ForecastSelection }) {
  const { t } = useTranslation('forecasts');
  return (
    <>
      <SegmentedControl
        options={FORECAST_REGIONS.map((region) => ({ value: region, label: t(`regions.${region}`) }))}
        selectedValue={selection.region}
        onSelect={(region) => updateForecastSelection({ region })}
        style={styles.regions}
      />
      <ScrollView
        key={selection.region}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {selection.region === 'europe' ? <EuropeChips {...selection} /> : <RegionalChips {...selection} />}
      </ScrollView>
    </>
  );
}

function EuropeChips({ europeOptions }: ForecastSelection) {
  const { t } = useTranslation('forecasts');
  return EUROPE_OPTIONS.map((option) => (
    <Chip
      key={option}
      isFloating
      label={t(`europeOptions.${option}`)}
      isSelected={europeOptions.includes(option)}
      onPress={() => updateForecastSelection({ europeOptions: toggleEuropeOption(europeOptions, option) })}
    />
  ));
}

function RegionalChips({ regionalOption }: ForecastSelection) {
  const { t } = useTranslation('forecasts');
  return REGIONAL_OPTIONS.map((option) => (
    <Chip
      key={option}
      isFloating
      role="radio"
      label={t(`regionalOptions.${option}`)}
      isSelected={option === regionalOption}
      onPress={() => updateForecastSelection({ regionalOption: option })}
    />
  ));
}

const styles = StyleSheet.create({
  regions: { marginHorizontal: layout.screenPadding, boxShadow: shadow.floating },
  chipScroller: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
