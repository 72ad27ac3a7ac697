import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarScrim } from '@/components/map/StatusBarScrim';
import { layout, spacing } from '@/constants/layout';

import { ForecastCredit } from '../components/ForecastCredit';
import { ForecastMap } from '../components/ForecastMap';
import { ForecastNotices } from '../components/ForecastNotices';
import { ForecastPanel } from '../components/ForecastPanel';
import { LayerControls } from '../components/LayerControls';
import { useForecastView } from '../hooks/useForecastView';

/** A narrower window gives the panel smaller margins, so that each altitude button keeps its touch target. */
const MIN_REGULAR_WINDOW_WIDTH = 380;

export function ForecastsScreen() {
  const view = useForecastView();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const safeAreaStyle = { paddingTop: insets.top + spacing.sm, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      <ForecastMap view={view} />
      <StatusBarScrim />
      <View style={[styles.controls, safeAreaStyle]}>
        <LayerControls selection={view.selection} />
        <ForecastNotices view={view} />
        <View style={[styles.footer, isNarrow && styles.narrowFooter]}>
          {view.run && <ForecastCredit region={view.selection.region} credit={view.run.credit} />}
          <ForecastPanel view={view} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { flex: 1, pointerEvents: 'box-none' },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  narrowFooter: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
