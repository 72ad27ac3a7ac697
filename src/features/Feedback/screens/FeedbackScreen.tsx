import { FEEDBACK_CATEGORIES, FEEDBACK_LIMITS } from '@favonio/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { PickerField } from '@/components/form/PickerField';
import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { InlineError } from '@/components/states/InlineError';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';

import { DiagnosticsCard } from '../components/DiagnosticsCard';
import { useFeedbackForm } from '../hooks/useFeedbackForm';

const TEXT_LIMITS = { min: FEEDBACK_LIMITS.minTextLength, max: FEEDBACK_LIMITS.maxTextLength };

export function FeedbackScreen() {
  const { t } = useTranslation(['feedback', 'membership']);
  const { form, submitForm, diagnostics, isStored, isSignedIn, wasRefused } = useFeedbackForm();
  const { dirtyFields, isValid, isSubmitting } = form.formState;
  const categoryOptions = FEEDBACK_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }));
  useGoBackWhen(isStored);

  return (
    <FormScreen header={<ScreenHeader title={t('title')} />}>
      {wasRefused && <InlineError title={t('status.refused')} message={t('membership:queue.refused.feedback')} />}
      <AppText color="textSecondary">{t('introduction')}</AppText>
      <Controller
        control={form.control}
        name="category"
        render={({ field: { value, onChange } }) => (
          <PickerField label={t('categoryLabel')} options={categoryOptions} selectedValue={value} onSelect={onChange} />
        )}
      />
      <ControlledTextField
        control={form.control}
        name="text"
        label={t('text.label')}
        hint={t('text.hint', TEXT_LIMITS)}
        errorMessage={t('text.invalid', TEXT_LIMITS)}
        characterLimit={TEXT_LIMITS.max}
        multiline
        style={styles.text}
      />
      <Controller
        control={form.control}
        name="hasDiagnostics"
        render={({ field: { value, onChange } }) => (
          <DiagnosticsCard diagnostics={diagnostics} isIncluded={value} onChange={onChange} />
        )}
      />
      <Button label={t('submit')} icon="send" isDisabled={!isValid} isBusy={isSubmitting} onPress={submitForm} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isSignedIn ? 'sender.member' : 'sender.guest')}
      </AppText>
      <DiscardChangesGuard hasChanges={Boolean(dirtyFields.text) && !isStored} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160 },
});
