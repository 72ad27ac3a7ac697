import type { Position } from '@favonio/domain';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledNumberField } from '@/components/form/ControlledNumberField';
import { PositionPicker } from '@/features/LiveMap/components/PositionPicker';

import { useFormPosition } from '../hooks/useFormPosition';
import { FieldColumns } from './FieldColumns';
import { PositionPreview } from './PositionPreview';
import { USER_EDIT_OPTIONS } from './userEditOptions';

interface PositionFieldsProps {
  latitudeErrorMessage: string;
  longitudeErrorMessage: string;
}

/** Edits the `lat` and `lon` of the enclosing form, on the map or as numbers. */
export function PositionFields({ latitudeErrorMessage, longitudeErrorMessage }: PositionFieldsProps) {
  const { t } = useTranslation('siteEditor');
  const { control, setValue } = useFormContext<Position>();
  const position = useFormPosition();
  const [isPicking, setIsPicking] = useState(false);

  function applyPosition({ lat, lon }: Position) {
    setValue('lat', lat, USER_EDIT_OPTIONS);
    setValue('lon', lon, USER_EDIT_OPTIONS);
    setIsPicking(false);
  }

  return (
    <>
      <PositionPreview position={position} onPick={() => setIsPicking(true)} />
      <FieldColumns>
        <ControlledNumberField
          control={control}
          name="lat"
          numberType="signedDecimal"
          label={t('fields.lat')}
          errorMessage={latitudeErrorMessage}
        />
        <ControlledNumberField
          control={control}
          name="lon"
          numberType="signedDecimal"
          label={t('fields.lon')}
          errorMessage={longitudeErrorMessage}
        />
      </FieldColumns>
      {isPicking && (
        <PositionPicker
          title={t('position.pick')}
          initialPosition={position}
          onConfirm={applyPosition}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
