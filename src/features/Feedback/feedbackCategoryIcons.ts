import type { Feedback } from '@favonio/domain';

import type { IconName } from '@/components/Icon';

export const feedbackCategoryIcons: Record<Feedback['category'], IconName> = {
  bug: 'alert-triangle',
  idea: 'zap',
  data: 'database',
};
