import { canEditClub, isAdmin, type Member, type SiteInput } from '@favonio/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PickerField } from '@/components/form/PickerField';
import { FormField } from '@/components/FormField';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { useClubs } from '@/core/models/Club/Club';
import { FieldAnchor } from '@/features/Editing/form/FieldAnchor';
import { MISSING_VALUE } from '@/utils/formatNumbers';

interface ClubFieldProps {
  member: Member;
  isNewSite: boolean;
}

/** Editors of several clubs choose the club of a new site. Only an admin changes it later. */
export function ClubField({ member, isNewSite }: ClubFieldProps) {
  const { t } = useTranslation('siteEditor');
  const { field, fieldState } = useController<SiteInput, 'clubId'>({ name: 'clubId' });
  const { value: clubId, onChange, ref } = field;
  const clubs = useClubs();
  const editableClubs = clubs.data?.filter(({ id }) => canEditClub(member, id)) ?? [];
  const selectedClub = editableClubs.find(({ id }) => id === clubId);
  const canChooseClub = isAdmin(member) || (isNewSite && member.editorClubIds.length > 1);

  if (!canChooseClub) {
    return (
      <FormField label={t('fields.clubId')} hint={isNewSite ? undefined : t('club.readOnlyHint')}>
        <AppText variant="titleSmall" weight="regular">
          {selectedClub?.name ?? MISSING_VALUE}
        </AppText>
      </FormField>
    );
  }

  const options = editableClubs.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldAnchor fieldRef={ref}>
      <PickerField
        label={t('fields.clubId')}
        options={selectedClub ? options : [{ value: clubId, label: t('club.choose') }, ...options]}
        selectedValue={clubId}
        onSelect={onChange}
        error={fieldState.invalid ? t('errors.club') : undefined}
      />
      {!clubs.data && <ResourceStatusNotice state={clubs} hasData={false} errorTitle={t('club.loadFailed')} />}
    </FieldAnchor>
  );
}
