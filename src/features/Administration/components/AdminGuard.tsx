import { isAdmin } from '@favonio/domain';
import type { ReactNode } from 'react';

import { AccessGuard } from '@/features/Editing/components/AccessGuard';

interface AdminGuardProps {
  screenTitle: string;
  children: ReactNode;
}

export function AdminGuard({ screenTitle, children }: AdminGuardProps) {
  return (
    <AccessGuard screenTitle={screenTitle} requiredRole="admin" hasAccess={isAdmin}>
      {() => children}
    </AccessGuard>
  );
}
