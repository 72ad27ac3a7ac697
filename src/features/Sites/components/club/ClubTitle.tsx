import type { Club } from '@favonio/domain';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

export function ClubTitle({ club }: { club: Club }) {
  return (
    <View>
      <AppText role="heading" variant="metricLarge" weight="bold">
        {club.name}
      </AppText>
      {club.region !== '' && (
        <AppText variant="titleSmall" weight="regular" color="textSecondary">
          {club.region}
        </AppText>
      )}
    </View>
  );
}
