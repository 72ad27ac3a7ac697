import type { StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { ActionRow } from '@/features/Editing/lists/ActionRow';

interface StationPairRowProps {
  pair: StationPair;
  pairIndex: number;
  pairCount: number;
  isMoving: boolean;
  onMove: (targetIndex: number) => void;
}

export function StationPairRow({ pair, pairIndex, pairCount, isMoving, onMove }: StationPairRowProps) {
  const { t } = useTranslation('administration');
  const navigation = useAppNavigation();
  const { id: pairId, label, pairType, thresholdsHpa } = pair;
  const isMainPair = pairIndex === 0;

  const moveButtons = (
    <>
      <IconButton
        icon="arrow-up"
        label={t('pairs.moveUp', { label })}
        isDisabled={isMoving || isMainPair}
        onPress={() => onMove(pairIndex - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('pairs.moveDown', { label })}
        isDisabled={isMoving || pairIndex === pairCount - 1}
        onPress={() => onMove(pairIndex + 1)}
      />
    </>
  );

  return (
    <ActionRow actions={moveButtons}>
      <ListRow
        title={label}
        subtitle={`${t(`pairs.types.${pairType}`)} · ${thresholdsHpa.possible} / ${thresholdsHpa.likely} hPa`}
        leading={
          <IconDisc diameter={32} background={isMainPair ? 'primary' : 'surfaceMuted'}>
            <AppText weight="black" color={isMainPair ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
              {pairIndex + 1}
            </AppText>
          </IconDisc>
        }
        trailing={false}
        onPress={() => navigation.navigate('AdminStationPairEditor', { pairId })}
      />
    </ActionRow>
  );
}
