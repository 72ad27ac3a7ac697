import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

import { AdminGuard } from './AdminGuard';

interface AdminListScreenProps {
  title: string;
  addAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function AdminListScreen({ title, addAction, children }: AdminListScreenProps) {
  const addButton = addAction && <IconButton icon="plus" variant="muted" {...addAction} />;
  return (
    <AdminGuard screenTitle={title}>
      <Screen header={<ScreenHeader title={title} actions={addButton} />}>{children}</Screen>
    </AdminGuard>
  );
}
