import { useCachedQuery } from '../cache/useCachedQuery';
import { useCollectionListener } from '../cache/useCollectionListener';
import { clubsQuery } from '../models/Club/Club';
import { emagramPointsQuery } from '../models/EmagramPoint/EmagramPoint';
import { noticesQuery } from '../models/Notice/Notice';
import { sitesQuery } from '../models/Site/Site';
import { stationPairsQuery } from '../models/StationPair/StationPair';

/** Keeps the association's data stored for offline use, whichever screen is open. */
export function useReferenceDataSync(): void {
  useCollectionListener(sitesQuery);
  useCollectionListener(noticesQuery);
  useCachedQuery(clubsQuery);
  useCachedQuery(stationPairsQuery);
  useCachedQuery(emagramPointsQuery);
}
