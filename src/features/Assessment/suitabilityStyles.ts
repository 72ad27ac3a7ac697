import type { Suitability } from '@favonio/domain';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tones';

export const suitabilityStyles = {
  suitable: { tone: 'positive', icon: 'check' },
  marginal: { tone: 'warning', icon: 'alert-triangle' },
  unsuitable: { tone: 'error', icon: 'x' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
} satisfies Record<Suitability, { tone: Tone; icon: IconName }>;
