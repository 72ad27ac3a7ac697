import type { Member } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';

import { useClubsByIds } from '../hooks/useClubsByIds';
import { formatFullName, getInitials } from '../memberNames';

const ROLES_BY_RANK = ['admin', 'editor'] as const;

export function MemberHeader({ member }: { member: Member }) {
  const { t } = useTranslation('membership');
  const [mainClub] = useClubsByIds(member.clubIds.slice(0, 1));
  const highestRole = ROLES_BY_RANK.find((role) => member.roles.includes(role)) ?? 'member';
  return (
    <Row gap="md">
      <IconDisc diameter={60} background="primary">
        <AppText aria-hidden variant="titleLarge" color="onPrimary">
          {getInitials(member)}
        </AppText>
      </IconDisc>
      <View style={styles.texts}>
        <AppText role="heading" variant="titleMedium">
          {formatFullName(member)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {[mainClub?.name, t(`roles.${highestRole}`)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
