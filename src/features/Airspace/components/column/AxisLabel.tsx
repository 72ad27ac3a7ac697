import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { MISSING_VALUE } from '@/utils/formatNumbers';

/** Holds one line at the largest font scale. */
const LABEL_HEIGHT = 32;

interface AxisLabelProps {
  altitudeM: number | null;
  /** The distance of the tick from the bottom of the column, in dp. */
  bottom: number;
  width: number;
  isEmphasised?: boolean;
}

/** Stands to the left of the column. It is hidden from screen readers, because each volume names its own metres. */
export function AxisLabel({ altitudeM, bottom, width, isEmphasised }: AxisLabelProps) {
  const styles = useStyles();
  const frame = { left: -width, width, bottom: bottom - LABEL_HEIGHT / 2 };
  return (
    <Row aria-hidden gap="xs" justify="flex-end" style={[styles.label, frame]}>
      <AppText variant="caption" weight="bold" color={isEmphasised ? 'textPrimary' : 'textSecondary'}>
        {altitudeM === null ? MISSING_VALUE : `≈ ${altitudeM}`}
      </AppText>
      <View style={styles.tick} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { position: 'absolute', height: LABEL_HEIGHT },
  tick: { width: 6, height: 1, backgroundColor: colors.textSecondary },
}));
