import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChoiceRow } from '@/components/ChoiceRow';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { Touchable } from '@/components/Touchable';
import { radius, size, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import type { NamedPairForecast } from '../hooks/useFoehnScreen';
import { formatFoehnSubtraction, formatFoehnTitle } from '../text/foehnLabels';

interface FoehnPairSelectorProps {
  forecasts: NamedPairForecast[];
  selectedForecast: NamedPairForecast;
  onSelect: (pairId: string) => void;
}

export function FoehnPairSelector({ forecasts, selectedForecast, onSelect }: FoehnPairSelectorProps) {
  const { t } = useTranslation('foehn');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectPair(pairId: string) {
    setIsOpen(false);
    onSelect(pairId);
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('choosePair')}
        hitSlop={spacing.xs}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <AppText weight="bold" style={styles.label}>
          {formatFoehnSubtraction(selectedForecast.names)}
        </AppText>
        <Icon name="chevron-down" color="textPrimary" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('choosePair')} onClose={() => setIsOpen(false)}>
          <DividedList>
            {forecasts.map(({ pair, names, indicator }) => (
              <ChoiceRow
                key={pair.id}
                title={formatFoehnSubtraction(names)}
                subtitle={formatFoehnTitle(indicator, t)}
                role="radio"
                isChecked={pair.id === selectedForecast.pair.id}
                onPress={() => selectPair(pair.id)}
              />
            ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexShrink: 1,
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
