import { formatMemberNo, isMembershipValid, type Member, type Membership } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { palette } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { formatFullName } from '../../memberNames';
import { BrandPanel } from '../BrandPanel';
import { MembershipBadge } from '../MembershipBadge';

interface CardFaceProps {
  member: Member;
  membership: Membership;
}

function NotValidBanner() {
  const { t } = useTranslation('membership');
  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon name="x-octagon" size={20} fixedColor={palette.white} />
      <AppText variant="titleSmall" style={styles.value}>
        {t('card.notValid')}
      </AppText>
    </Row>
  );
}

function CardField({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="overline" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="titleSmall" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function CardFace({ member, membership }: CardFaceProps) {
  const { t } = useTranslation('membership');
  const { formatDate } = useFormatters();
  const isValid = isMembershipValid(membership, useToday());
  return (
    <>
      {!isValid && <NotValidBanner />}
      <BrandPanel title={formatFullName(member)} isMuted={!isValid} badge={<MembershipBadge membership={membership} />}>
        <Row gap="xxl" isWrapping>
          <CardField label={t('fields.memberNo')} value={formatMemberNo(member.memberNo)} />
          <CardField
            label={t(isValid ? 'fields.validUntil' : 'fields.expiryDate')}
            value={formatDate(membership.validUntil)}
          />
        </Row>
      </BrandPanel>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md, backgroundColor: palette.red800 },
  label: { color: palette.green50 },
  value: { flexShrink: 1, color: palette.white },
});
