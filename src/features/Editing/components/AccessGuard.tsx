import type { Member } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useCurrentMember } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { useFirstDefinedValue } from '../hooks/useFirstDefinedValue';
import { MessageScreen } from './MessageScreen';

interface AccessGuardProps {
  screenTitle: string;
  /** Selects the explanation for a member without access. */
  requiredRole: 'editor' | 'admin';
  hasAccess: (member: Member) => boolean;
  children: (member: Member) => ReactNode;
}

/**
 * Explains a missing role to someone who arrived by link. A screen that has opened stays open, so that a revocation
 * does not discard typed input; the backend refuses the save.
 */
export function AccessGuard({ screenTitle, requiredRole, hasAccess, children }: AccessGuardProps) {
  const { t } = useTranslation('siteEditor');
  const navigation = useAppNavigation();
  const member = useCurrentMember();
  const authorisedMember = useFirstDefinedValue(member && hasAccess(member) ? member : undefined);

  if (authorisedMember) {
    return children(authorisedMember);
  }
  return (
    <MessageScreen
      screenTitle={screenTitle}
      icon="lock"
      title={t('access.title')}
      message={t(`access.${requiredRole}`)}
      action={member === null && <Button label={t('access.signIn')} onPress={() => navigation.navigate('SignIn')} />}
    />
  );
}
