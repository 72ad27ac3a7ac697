import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { layout, shadow, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsOnline } from '@/hooks/useIsOnline';

import { WriteError } from '../components/WriteError';

interface SaveBarProps {
  isSaving: boolean;
  hasInvalidFields: boolean;
  error: Error | null;
  onSave: () => void;
}

export function SaveBar({ isSaving, hasInvalidFields, error, onSave }: SaveBarProps) {
  const { t } = useTranslation(['siteEditor', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {error && <WriteError error={error} />}
      {!error && !isOnline && <Callout tone="warning" icon="wifi-off" message={t('form.offline')} />}
      {hasInvalidFields && (
        <AppText aria-live="polite" variant="bodySmall" weight="medium" color="error" align="center">
          {t('form.invalid')}
        </AppText>
      )}
      <Button label={t('common:actions.save')} icon="check" isBusy={isSaving} onPress={onSave} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: layout.screenPadding,
    backgroundColor: colors.surface,
    boxShadow: shadow.tabBar,
  },
}));
