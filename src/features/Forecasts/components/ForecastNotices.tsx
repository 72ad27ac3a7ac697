import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconDisc } from '@/components/IconDisc';
import { InlineError } from '@/components/states/InlineError';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { layout, size, spacing } from '@/constants/layout';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { ForecastView } from '../hooks/useForecastView';

/** A stored frame loads faster than this, and shows no spinner. */
const SPINNER_DELAY_MS = 250;

export function ForecastNotices({ view: { productId, frame, isLoading, noticeState } }: { view: ForecastView }) {
  const { t } = useTranslation('forecasts');
  const colors = useThemeColors();
  const isSpinnerVisible = useHasLasted(isLoading, SPINNER_DELAY_MS);
  const missingLayerNames = frame?.missingLayerIds.map((layerId) => t(`layers.${layerId}`)) ?? [];
  return (
    <View style={styles.notices}>
      <ResourceStatusNotice
        state={noticeState}
        hasData={frame !== undefined || isLoading}
        errorTitle={t(productId === 'radar' ? 'notices.radarFailed' : 'notices.forecastFailed')}
      />
      {missingLayerNames.length > 0 && (
        <InlineError
          title={t('notices.layerMissing', { layers: missingLayerNames.join(', ') })}
          message={t('notices.layerMissingAdvice')}
        />
      )}
      {isSpinnerVisible && (
        <View style={styles.spinner}>
          <IconDisc diameter={size.chip} background="surface">
            <ActivityIndicator aria-label={t('notices.loading')} color={colors.primary} />
          </IconDisc>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { flex: 1, zIndex: 1, gap: spacing.sm, paddingHorizontal: layout.screenPadding, pointerEvents: 'box-none' },
  spinner: { alignSelf: 'center', pointerEvents: 'none' },
});
