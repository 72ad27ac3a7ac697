import { getOrientationDeg, ORIENTATIONS, type Orientation } from '@favonio/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';

import { RoseCanvas } from './RoseCanvas';
import { getRosePoint } from './roseGeometry';
import { WingShape } from './WingShape';

const SIZE = 240;
const RADII = { innerRadius: 40, outerRadius: 118 };
const TARGET_SIZE = 56;
const TARGET_DISTANCE = 82;

interface EditableRoseProps {
  orientations: readonly Orientation[];
  onToggleOrientation: (orientation: Orientation) => void;
}

export function EditableRose({ orientations, onToggleOrientation }: EditableRoseProps) {
  const { formatCompassPoint } = useFormatters();
  return (
    <View style={styles.rose}>
      <RoseCanvas size={SIZE} radii={RADII} orientations={orientations}>
        <WingShape radius={RADII.innerRadius} />
      </RoseCanvas>
      {ORIENTATIONS.map((orientation) => {
        const { x, y } = getRosePoint(getOrientationDeg(orientation), TARGET_DISTANCE);
        const isChecked = orientations.includes(orientation);
        return (
          <Touchable
            key={orientation}
            role="checkbox"
            aria-label={formatCompassPoint(orientation)}
            aria-checked={isChecked}
            onPress={() => onToggleOrientation(orientation)}
            style={[styles.target, { left: (SIZE - TARGET_SIZE) / 2 + x, top: (SIZE - TARGET_SIZE) / 2 + y }]}
          >
            <AppText variant="titleSmall" color={isChecked ? 'onPrimary' : 'textPrimary'} maxFontSizeMultiplier={1.3}>
              {formatCompassPoint(orientation)}
            </AppText>
            {isChecked && <Icon name="check" size={14} color="onPrimary" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: { width: SIZE, height: SIZE, alignSelf: 'center' },
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
