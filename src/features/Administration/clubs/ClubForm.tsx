import { CLUB_LIMITS, clubFormSchema, type Club } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/form/ControlledTextField';
import { saveClub } from '@/core/models/Club/Club';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useServices } from '@/core/services/ServicesContext';
import { EditorScreen } from '@/features/Editing/form/EditorScreen';
import { FormSection } from '@/features/Editing/form/FormSection';
import { useDocumentId } from '@/features/Editing/hooks/useDocumentId';

import { DeleteClubButton } from './DeleteClubButton';

const { minNameLength, maxNameLength, maxRegionLength, maxContactNoteLength, maxWebsiteUrlLength } = CLUB_LIMITS;

interface ClubFormProps {
  title: string;
  /** Undefined for a new club. */
  club: Club | undefined;
}

export function ClubForm({ title, club }: ClubFormProps) {
  const { t } = useTranslation(['administration', 'siteEditor']);
  const services = useServices();
  const navigation = useAppNavigation();
  const id = useDocumentId(services.repositories.clubs, club);
  const form = useForm({
    resolver: zodResolver(clubFormSchema),
    defaultValues: { name: '', region: '', contactNote: '', ...club, websiteUrl: club?.websiteUrl ?? '' },
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      saveValues={(values) => saveClub(services, { ...values, id })}
      successMessage={t('clubs.saved')}
      onClose={navigation.goBack}
    >
      <FormSection title={t('clubs.basics')} icon="users">
        <ControlledTextField
          control={form.control}
          name="name"
          label={t('siteEditor:fields.name')}
          errorMessage={t('siteEditor:errors.length', { min: minNameLength, max: maxNameLength })}
        />
        <ControlledTextField
          control={form.control}
          name="region"
          label={t('clubs.region')}
          errorMessage={t('siteEditor:errors.maxLength', { max: maxRegionLength })}
        />
      </FormSection>
      <FormSection title={t('clubs.contact')} icon="mail" detail={t('clubs.public')}>
        <ControlledTextField
          control={form.control}
          name="contactNote"
          label={t('clubs.contactNote')}
          multiline
          characterLimit={maxContactNoteLength}
          errorMessage={t('siteEditor:errors.maxLength', { max: maxContactNoteLength })}
        />
        <ControlledTextField
          control={form.control}
          name="websiteUrl"
          label={t('clubs.website')}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          errorMessage={t('clubs.websiteInvalid', { max: maxWebsiteUrlLength })}
        />
      </FormSection>
      {club && <DeleteClubButton club={club} />}
    </EditorScreen>
  );
}
