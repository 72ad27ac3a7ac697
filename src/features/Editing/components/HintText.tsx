import { AppText } from '@/components/AppText';

export function HintText({ children }: { children: string }) {
  return (
    <AppText variant="bodySmall" color="textSecondary">
      {children}
    </AppText>
  );
}
