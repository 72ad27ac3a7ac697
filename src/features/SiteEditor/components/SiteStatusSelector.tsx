import type { SiteStatus } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, spacing } from '@/constants/layout';
import { toneColors } from '@/constants/tones';
import { siteStatusStyles } from '@/features/Sites/siteStatusStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Retiring needs a confirmation, so it is a separate action. */
const SELECTABLE_STATUSES = ['open', 'restricted', 'closed'] as const;

interface SiteStatusSelectorProps {
  selectedStatus: SiteStatus;
  onSelect: (status: SiteStatus) => void;
}

export function SiteStatusSelector({ selectedStatus, onSelect }: SiteStatusSelectorProps) {
  const { t } = useTranslation(['siteEditor', 'sites']);
  const colors = useThemeColors();
  return (
    <Row role="radiogroup" aria-label={t('fields.status')} align="stretch" isWrapping>
      {SELECTABLE_STATUSES.map((status) => {
        const isSelected = status === selectedStatus;
        const { tone, icon } = siteStatusStyles[status];
        const { foreground, background } = toneColors[isSelected ? tone : 'neutral'];
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(status)}
            style={[
              styles.option,
              { backgroundColor: colors[background], borderColor: colors[isSelected ? foreground : background] },
            ]}
          >
            <Icon name={icon} size={22} color={foreground} />
            <AppText variant="bodySmall" weight="bold" color={foreground}>
              {t(`sites:status.${status}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderWidth: 2,
  },
});
