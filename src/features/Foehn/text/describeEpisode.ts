import type { FoehnEpisode, PairNames } from '@favonio/domain';
import type { TFunction } from 'i18next';

import { formatNumber } from '@/utils/formatNumbers';

interface Sentence {
  text: string;
  isEmphasised: boolean;
}

interface DescriptionContext {
  /** The start of the current hour. */
  startTime: number;
  names: PairNames;
  t: TFunction<'foehn'>;
  formatUpcomingTime: (timeMs: number) => string;
}

function describeOnset(episode: FoehnEpisode, { startTime, t, formatUpcomingTime }: DescriptionContext): Sentence[] {
  function createSentence(strength: FoehnEpisode['strength'], timeMs: number): Sentence {
    const text =
      timeMs === startTime
        ? t(`onset.${strength}.now`)
        : t(`onset.${strength}.later`, { time: formatUpcomingTime(timeMs) });
    return { text, isEmphasised: strength === episode.strength };
  }

  const { strength, onsetTime, likelyTime } = episode;
  if (likelyTime === null || likelyTime === onsetTime) {
    return [createSentence(strength, onsetTime)];
  }
  return [createSentence('possible', onsetTime), createSentence('likely', likelyTime)];
}

function describePeak(
  { direction, peak }: FoehnEpisode,
  { names, t, formatUpcomingTime }: DescriptionContext,
): Sentence[] {
  const comparison = t('peak.comparison', {
    higher: names[direction],
    lower: direction === 'south' ? names.north : names.south,
    difference: formatNumber(Math.abs(peak.differenceHpa), Number.isInteger(peak.differenceHpa) ? 0 : 1),
    level: t(`peak.level.${peak.pressureLevel}`),
  });
  return [
    { text: t('peak.time', { time: formatUpcomingTime(peak.time) }), isEmphasised: true },
    { text: comparison, isEmphasised: false },
  ];
}

function describeEnd(
  { endTime, isIntermittent }: FoehnEpisode,
  { t, formatUpcomingTime }: DescriptionContext,
): Sentence {
  const endText = endTime === null ? t('end.unknown') : t('end.time', { time: formatUpcomingTime(endTime) });
  return { text: isIntermittent ? `${t('end.intermittent')} ${endText}` : endText, isEmphasised: false };
}

/** Onset, peak and end in words. */
export function describeEpisode(episode: FoehnEpisode, context: DescriptionContext): Sentence[] {
  return [...describeOnset(episode, context), ...describePeak(episode, context), describeEnd(episode, context)];
}
