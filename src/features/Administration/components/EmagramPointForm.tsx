import {
  EMAGRAM_POINT_LIMITS,
  emagramPointFormSchema,
  POINT_FORECAST_BOUNDS,
  type EmagramPoint,
} from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { deleteEmagramPoint, saveEmagramPoint } from '@/core/models/EmagramPoint/EmagramPoint';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useServices } from '@/core/services/ServicesContext';
import { HintText } from '@/features/Editing/components/HintText';
import { EditorScreen } from '@/features/Editing/form/EditorScreen';
import { FormSection } from '@/features/Editing/form/FormSection';
import { PositionFields } from '@/features/Editing/form/PositionFields';
import { RemoveButton } from '@/features/Editing/form/RemoveButton';
import { useDocumentId } from '@/features/Editing/hooks/useDocumentId';

const { minNameLength, maxNameLength } = EMAGRAM_POINT_LIMITS;
const { west, south, east, north } = POINT_FORECAST_BOUNDS;

interface EmagramPointFormProps {
  title: string;
  /** Undefined for a new point. */
  point: EmagramPoint | undefined;
}

export function EmagramPointForm({ title, point }: EmagramPointFormProps) {
  const { t } = useTranslation(['administration', 'siteEditor']);
  const services = useServices();
  const navigation = useAppNavigation();
  const id = useDocumentId(services.repositories.emagramPoints, point);
  const form = useForm({
    resolver: zodResolver(emagramPointFormSchema),
    defaultValues: point ?? { name: '', lat: NaN, lon: NaN },
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      saveValues={(values) => saveEmagramPoint(services, { ...values, id })}
      successMessage={t('points.saved')}
      onClose={navigation.goBack}
    >
      <Card>
        <ControlledTextField
          control={form.control}
          name="name"
          label={t('siteEditor:fields.name')}
          errorMessage={t('siteEditor:errors.length', { min: minNameLength, max: maxNameLength })}
        />
      </Card>
      <FormSection title={t('siteEditor:position.title')} icon="map-pin">
        <PositionFields
          latitudeErrorMessage={t('points.outsideRegion', { min: south, max: north })}
          longitudeErrorMessage={t('points.outsideRegion', { min: west, max: east })}
        />
        <HintText>{t('points.positionHint')}</HintText>
      </FormSection>
      {point && (
        <RemoveButton
          texts={t('points.delete', { name: point.name, returnObjects: true })}
          sendWrite={() => deleteEmagramPoint(services, id)}
        />
      )}
    </EditorScreen>
  );
}
