import { findLowestRestriction, type LowestRestriction } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import type { PointAirspace } from '@/core/models/Airspace/Airspace';
import { useFormatters } from '@/hooks/useFormatters';

import { formatApproximateAltitude, formatLevel } from '../formatLimits';

/** `emphasis` is the part of `sentence` that is printed in the black weight. */
function describeLowestFloor(t: TFunction<'airspace'>, { volume, names }: LowestRestriction) {
  const { airspace, floor, floorAboveGroundM: heightM } = volume;
  const name = names.join(', ');
  if (volume.startsAtGround) {
    return { sentence: t('lowest.atGround', { name, count: names.length }), emphasis: name };
  }
  const altitude = floor.isKnown ? formatApproximateAltitude(floor.altitudeM) : formatLevel(airspace.floor);
  const sentence =
    heightM === null
      ? t('lowest.floor', { altitude, name })
      : t('lowest.floorAboveGround', { altitude, heightM, name });
  return { sentence, emphasis: altitude };
}

export function LowestFloorCallout({ pointAirspace: { volumes, manifest } }: { pointAirspace: PointAirspace }) {
  const { t } = useTranslation('airspace');
  const { formatTime } = useFormatters();
  const lowest = findLowestRestriction(volumes);

  if (!lowest) {
    const date = formatTime(manifest.retrievedAtMs, 'date');
    return <Callout tone="neutral" icon="info" message={t('lowest.notListed', { date })} />;
  }

  const { sentence, emphasis } = describeLowestFloor(t, lowest);
  const emphasisIndex = sentence.indexOf(emphasis);
  return (
    <Callout tone="warning">
      <AppText variant="titleSmall" weight="medium">
        {sentence.slice(0, emphasisIndex)}
        <AppText variant="titleSmall" weight="black">
          {emphasis}
        </AppText>
        {sentence.slice(emphasisIndex + emphasis.length)}
        {lowest.isConditional && ` ${t('lowest.treatAsActive', { count: lowest.names.length })}`}
      </AppText>
    </Callout>
  );
}
