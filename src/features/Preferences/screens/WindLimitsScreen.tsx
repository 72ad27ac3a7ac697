import { LIMIT_NAMES, LIMIT_PRESET_NAMES } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { useToast } from '@/components/overlays/useToast';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { selectLimitPreset, setCustomLimits, useWindLimits } from '@/core/models/WindLimits/WindLimits';
import { useLimitsLabel } from '@/features/Assessment/hooks/useAssessmentTexts';

import { LimitCard } from '../components/LimitCard';

export function WindLimitsScreen() {
  const { t } = useTranslation(['preferences', 'common']);
  const showToast = useToast();
  const limitsLabel = useLimitsLabel();
  const { presetName, limits, isCustom } = useWindLimits();
  const presetOptions = LIMIT_PRESET_NAMES.map((value) => ({ value, label: t(`windLimits.presets.${value}`) }));

  function applyPreset(selectedName: typeof presetName) {
    selectLimitPreset(selectedName);
    if (isCustom) {
      const undoAction = { label: t('common:actions.undo'), onPress: () => setCustomLimits(presetName, limits) };
      showToast({ message: t('windLimits.replaced'), action: undoAction });
    }
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('windLimits.title')} subtitle={limitsLabel} />}>
      <SegmentedControl options={presetOptions} selectedValue={isCustom ? null : presetName} onSelect={applyPreset} />
      <Callout tone="info" icon="info" message={t('windLimits.explanation')} />
      {LIMIT_NAMES.map((name) => (
        <LimitCard
          key={name}
          name={name}
          limit={limits[name]}
          onChange={(limit) => setCustomLimits(presetName, { ...limits, [name]: limit })}
        />
      ))}
    </ScrollScreen>
  );
}
