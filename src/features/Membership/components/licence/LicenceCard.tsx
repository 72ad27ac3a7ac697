import { isLicenceExpired, type Licence } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { DetailRow } from '../DetailRow';

const VALIDITY_STYLES = {
  valid: { tone: 'positive', icon: 'check', color: 'primary', background: 'primaryContainer' },
  expired: { tone: 'error', icon: 'x', color: 'textSecondary', background: 'surfaceMuted' },
} as const;

export function LicenceCard({ licence }: { licence: Licence }) {
  const { t } = useTranslation('membership');
  const { formatDate } = useFormatters();
  const validity = isLicenceExpired(licence, useToday()) ? 'expired' : 'valid';
  const { tone, icon, color, background } = VALIDITY_STYLES[validity];
  const { category, level, number, issuedOn, validUntil, endorsements } = licence;
  return (
    <Card isList>
      <DividedList>
        <ListRow
          title={t(`licence.level.${level}`)}
          subtitle={t(`licence.category.${category}`)}
          leading={
            <IconDisc diameter={44} background={background}>
              <Icon name="award" size={22} color={color} />
            </IconDisc>
          }
          trailing={<Badge label={t(`licence.${validity}`)} tone={tone} icon={icon} />}
        />
        <DetailRow label={t('licence.number')} value={number} />
        <DetailRow label={t('licence.issuedOn')} value={formatDate(issuedOn)} />
        <DetailRow label={t('fields.expiryDate')} value={validUntil ? formatDate(validUntil) : t('licence.noExpiry')} />
        {endorsements.length > 0 && <DetailRow label={t('licence.endorsements')} value={endorsements.join(', ')} />}
      </DividedList>
    </Card>
  );
}
