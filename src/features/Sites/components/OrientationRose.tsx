import type { Orientation } from '@favonio/domain';

import { EditableRose } from './rose/EditableRose';
import { LabelledRose, type LabelledRoseProps } from './rose/LabelledRose';
import { RoseCanvas } from './rose/RoseCanvas';

const SMALL_SIZE = 40;
const SMALL_RADII = { innerRadius: 8, outerRadius: 20 };

interface OrientationRoseProps extends LabelledRoseProps {
  /** `small` is a decorative symbol for list rows. */
  variant?: 'large' | 'small';
  /** Turns the rose into eight checkboxes. */
  onToggleOrientation?: (orientation: Orientation) => void;
}

/** Eight wedges with north up, the usable ones filled. */
export function OrientationRose({ variant = 'large', onToggleOrientation, ...roseProps }: OrientationRoseProps) {
  const { orientations, isClosed } = roseProps;
  if (onToggleOrientation) {
    return <EditableRose orientations={orientations} onToggleOrientation={onToggleOrientation} />;
  }
  if (variant === 'small') {
    return <RoseCanvas size={SMALL_SIZE} radii={SMALL_RADII} orientations={orientations} isClosed={isClosed} />;
  }
  return <LabelledRose {...roseProps} />;
}
