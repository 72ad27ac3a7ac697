import type { SiteStatus } from '@favonio/domain';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/tones';

import type { SiteImageName } from './map/siteImages';

interface SiteStatusStyle {
  tone: Exclude<Tone, 'inverse'>;
  icon: IconName;
  pinBadge: SiteImageName | null;
  /** Greys the site's pin and symbol. */
  isOutOfUse: boolean;
}

export const siteStatusStyles: Record<SiteStatus, SiteStatusStyle> = {
  open: { tone: 'positive', icon: 'check', pinBadge: null, isOutOfUse: false },
  restricted: { tone: 'warning', icon: 'alert-triangle', pinBadge: 'restrictedBadge', isOutOfUse: false },
  closed: { tone: 'error', icon: 'x-circle', pinBadge: 'closedBadge', isOutOfUse: true },
  retired: { tone: 'error', icon: 'slash', pinBadge: 'closedBadge', isOutOfUse: true },
};
