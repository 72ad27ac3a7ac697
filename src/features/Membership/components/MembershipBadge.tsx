import { getEffectiveMembershipStatus, type Membership } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { useToday } from '@/hooks/useToday';

export function MembershipBadge({ membership }: { membership: Membership }) {
  const { t } = useTranslation('membership');
  const status = getEffectiveMembershipStatus(membership, useToday());
  const isValid = status === 'active';
  return <Badge label={t(`status.${status}`)} tone={isValid ? 'positive' : 'error'} icon={isValid ? 'check' : 'x'} />;
}
