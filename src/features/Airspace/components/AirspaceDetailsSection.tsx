import { findValidityPeriod, type Airspace, type AirspaceVolume } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

/** Frequencies and remarks. Draws nothing when no volume has any. */
export function AirspaceDetailsSection({ volumes }: { volumes: AirspaceVolume[] }) {
  const { t } = useTranslation('airspace');
  const { formatDate } = useFormatters();
  const today = useToday();

  function describeDetails(airspace: Airspace) {
    const validTo = findValidityPeriod(airspace, today)?.validTo;
    const remarks = [
      validTo && t('details.validUntil', { date: formatDate(validTo) }),
      airspace.hasDropZone && t('details.dropZone'),
      airspace.hasLocalAgreement && t('details.localAgreement'),
      airspace.remarks,
    ];
    return {
      airspace,
      radio: [airspace.callsign, airspace.frequency].filter(Boolean).join(' · '),
      remarks: remarks.filter(Boolean).join('\n'),
    };
  }

  const entries = volumes
    .map(({ airspace }) => describeDetails(airspace))
    .filter(({ radio, remarks }) => radio || remarks);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <SectionHeader title={t('details.title')} />
      {entries.map(({ airspace, radio, remarks }) => (
        <View key={airspace.id}>
          <AppText weight="bold">{airspace.name}</AppText>
          {radio !== '' && <AppText selectable>{radio}</AppText>}
          {remarks !== '' && (
            <AppText selectable variant="bodySmall" color="textSecondary">
              {remarks}
            </AppText>
          )}
        </View>
      ))}
    </>
  );
}
