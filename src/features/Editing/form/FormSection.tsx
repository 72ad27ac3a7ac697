import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { SectionHeader } from '@/components/SectionHeader';

interface FormSectionProps {
  title: string;
  icon: IconName;
  detail?: string;
  children: ReactNode;
}

export function FormSection({ children, ...headerProps }: FormSectionProps) {
  return (
    <Card>
      <SectionHeader {...headerProps} />
      {children}
    </Card>
  );
}
