import { useMutation } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useToast } from '@/components/overlays/useToast';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { InlineError } from '@/components/states/InlineError';
import { radius } from '@/constants/layout';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { clearStorage, storageUsageQuery } from '@/core/flows/storageUsage';
import { useSavedBriefing } from '@/core/models/Briefing/Briefing';
import { useServices } from '@/core/services/ServicesContext';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatMegabytes } from '@/utils/formatNumbers';

function StorageBreakdown() {
  const { t } = useTranslation('preferences');
  const colors = useThemeColors();
  const usage = useCachedQuery(storageUsageQuery).data;
  const briefing = useSavedBriefing();
  const categories = [
    { label: t('storage.briefing'), sizeBytes: briefing?.sizeBytes ?? 0, color: colors.primary },
    { label: t('storage.weather'), sizeBytes: usage?.weatherBytes ?? 0, color: colors.chartPrecipitation },
    { label: t('storage.reference'), sizeBytes: usage?.referenceBytes ?? 0, color: colors.textSecondary },
  ];
  return (
    <>
      <SectionHeader
        icon="hard-drive"
        title={t('storage.title')}
        detail={formatMegabytes(sum(categories, ({ sizeBytes }) => sizeBytes))}
      />
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        {categories.map(({ label, sizeBytes, color }) => (
          <View key={label} style={{ flexGrow: sizeBytes, backgroundColor: color }} />
        ))}
      </View>
      {categories.map(({ label, sizeBytes, color }) => (
        <Row key={label} accessible aria-label={`${label}: ${formatMegabytes(sizeBytes)}`}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText style={styles.label}>{label}</AppText>
          <AppText color="textSecondary">{formatMegabytes(sizeBytes)}</AppText>
        </Row>
      ))}
    </>
  );
}

export function StorageCard() {
  const { t } = useTranslation('preferences');
  const services = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMutation({
    mutationFn: () => clearStorage(services),
    onSuccess() {
      setIsConfirming(false);
      showToast({ message: t('storage.cleared') });
    },
  });
  return (
    <Card>
      <StorageBreakdown />
      <AppText variant="caption" color="textSecondary">
        {t('storage.tileCacheNote')}
      </AppText>
      <Button variant="secondary" icon="trash-2" label={t('storage.clear')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('storage.confirmTitle')}
          message={t('storage.confirmMessage')}
          confirmLabel={t('storage.confirm')}
          isDestructive
          isBusy={clearing.isPending}
          onConfirm={clearing.mutate}
          onCancel={() => setIsConfirming(false)}
        >
          {clearing.isError && <InlineError title={t('storage.error')} />}
        </ConfirmDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flex: 1 },
});
