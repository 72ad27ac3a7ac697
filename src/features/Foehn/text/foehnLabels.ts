import type { FoehnEpisode, FoehnIndicator, PairNames } from '@favonio/domain';
import type { TFunction } from 'i18next';

/** "South Föhn likely" or "North Föhn tendency". */
export function formatEpisodeTitle(
  episode: Pick<FoehnEpisode, 'direction' | 'strength'>,
  t: TFunction<'foehn'>,
): string {
  return t(`title.${episode.strength}`, { direction: t(`direction.${episode.direction}`) });
}

export function formatFoehnTitle({ level, episodes }: FoehnIndicator, t: TFunction<'foehn'>): string {
  const [episode] = episodes;
  if (episode) {
    return formatEpisodeTitle(episode, t);
  }
  return level === 'unknown' ? t('title.unknown') : t('title.none');
}

/** "Lugano − Zürich": the subtraction that stands beside every signed number of the Föhn screen. */
export function formatFoehnSubtraction(names: PairNames): string {
  return `${names.south} − ${names.north}`;
}
