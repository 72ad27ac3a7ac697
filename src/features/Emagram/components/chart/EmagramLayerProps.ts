import type { Convection, Sounding } from '@favonio/domain';

import type { EmagramScales } from './createEmagramScales';

export interface EmagramLayerProps {
  scales: EmagramScales;
  sounding: Sounding;
  convection: Convection | null;
}
