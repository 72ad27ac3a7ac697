import type { SiteStatus } from '@favonio/domain';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tones';

export const siteStatusStyles = {
  open: { tone: 'positive', icon: 'check' },
  restricted: { tone: 'warning', icon: 'alert-triangle' },
  closed: { tone: 'error', icon: 'x-circle' },
  retired: { tone: 'error', icon: 'slash' },
} as const satisfies Record<SiteStatus, { tone: Tone; icon: IconName }>;
