import { SITE_TYPES, type SiteInput, type SiteType } from '@favonio/domain';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/form/PickerField';
import { USER_EDIT_OPTIONS } from '@/features/Editing/form/userEditOptions';

export function SiteTypeField() {
  const { t } = useTranslation(['siteEditor', 'sites']);
  const { getValues, setValue } = useFormContext<SiteInput>();
  const { field } = useController<SiteInput, 'type'>({ name: 'type', rules: { deps: 'orientations' } });
  const [previousLandingIds, setPreviousLandingIds] = useState<string[]>([]);

  // A landing has no linked landings. Swapping the two lists restores them when the type is switched back.
  function selectType(type: SiteType) {
    if (type === field.value) {
      return;
    }
    field.onChange(type);
    setPreviousLandingIds(getValues('landingSiteIds'));
    setValue('landingSiteIds', previousLandingIds, USER_EDIT_OPTIONS);
  }

  return (
    <PickerField
      label={t('fields.type')}
      options={SITE_TYPES.map((type) => ({ value: type, label: t(`sites:type.${type}`) }))}
      selectedValue={field.value}
      onSelect={selectType}
    />
  );
}
