import { View } from 'react-native';

import { radius, shadow, spacing } from '@/constants/layout';
import { FoehnSummary } from '@/features/Foehn/components/FoehnSummary';
import { MainPairSummary } from '@/features/PressureDifferences/components/MainPairSummary';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** The Föhn forecast beside the measured pressure difference. */
export function BottomCard() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.half}>
        <FoehnSummary />
      </View>
      <View style={styles.divider} />
      <View style={styles.half}>
        <MainPairSummary />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
  },
  half: { flex: 1 },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: colors.divider },
}));
