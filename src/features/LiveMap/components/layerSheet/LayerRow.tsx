import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { radius, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { setLayerEnabled, useLayerStore, type LayerId } from '../../stores/layerStore';

const SYMBOL_SIZE = 40;

interface LayerRowProps {
  layerId: LayerId;
  symbol: ReactNode;
  /** Shown below the row while the layer is on. */
  children?: ReactNode;
}

export function LayerRow({ layerId, symbol, children }: LayerRowProps) {
  const { t } = useTranslation('liveMap');
  const styles = useStyles();
  const isEnabled = useLayerStore((settings) => settings[layerId]);
  const title = t(`layers.${layerId}.title`);
  return (
    <View style={styles.layer}>
      <Row gap="md">
        <View aria-hidden style={styles.symbol}>
          {symbol}
        </View>
        <View style={styles.texts}>
          <AppText variant="titleSmall" weight="medium">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`layers.${layerId}.subtitle`)}
          </AppText>
        </View>
        <Toggle label={title} isOn={isEnabled} onChange={(isOn) => setLayerEnabled(layerId, isOn)} />
      </Row>
      {isEnabled && children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { gap: spacing.sm },
  symbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
  details: { marginLeft: SYMBOL_SIZE + spacing.md },
}));
