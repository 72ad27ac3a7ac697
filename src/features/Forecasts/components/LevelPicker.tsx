import { CLOUD_LEVELS, WIND_MAP_ALTITUDES, type ForecastSelection } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PickerField } from '@/components/form/PickerField';
import { Touchable } from '@/components/Touchable';
import { radius, size, spacing } from '@/constants/layout';
import { updateForecastSelection } from '@/core/models/ForecastMap/ForecastMap';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** Seven altitudes need this window width at the default text size. */
const MIN_BUTTON_ROW_WINDOW_WIDTH = 360;

interface LevelControlProps<Value> {
  label: string;
  /** `shortLabel` is shown on a button that is not selected. */
  options: { value: Value; label: string; shortLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** The wind altitude or the cloud level. Draws nothing for the other layers. */
export function LevelPicker({ selection }: { selection: ForecastSelection }) {
  const { t } = useTranslation('forecasts');
  const option = selection.region === 'regional' ? selection.regionalOption : null;

  if (option === 'wind') {
    return (
      <LevelControl
        label={t('levels.altitude')}
        options={WIND_MAP_ALTITUDES.map((value) =>
          value === 'surface'
            ? { value, label: t('levels.surface') }
            : { value, label: `${value} m`, shortLabel: value },
        )}
        selectedValue={selection.windAltitude}
        onSelect={(windAltitude) => updateForecastSelection({ windAltitude })}
      />
    );
  }
  if (option === 'clouds') {
    return (
      <LevelControl
        label={t('levels.cloudLevel')}
        options={CLOUD_LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
        selectedValue={selection.cloudLevel}
        onSelect={(cloudLevel) => updateForecastSelection({ cloudLevel })}
      />
    );
  }
  return null;
}

/** A row of buttons, or the platform's picker where a narrow screen or large text leaves no room for it. */
function LevelControl<Value extends string>(props: LevelControlProps<Value>) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_BUTTON_ROW_WINDOW_WIDTH) {
    return <PickerField {...props} />;
  }
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.row}>
      {props.options.map(({ value, label, shortLabel = label }) => {
        const isSelected = value === props.selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <AppText variant="bodySmall" weight="bold" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {isSelected ? label : shortLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    flexGrow: 1,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedButton: {
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.input,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.primary,
  },
}));
