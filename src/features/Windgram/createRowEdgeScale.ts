import type { Windgram } from '@favonio/domain';
import { pairs } from 'd3-array';

import type { ChartScale } from '@/components/charts/PlotArea';

export interface RowEdgeScale {
  getLowerEdgeY: ChartScale;
  getUpperEdgeY: ChartScale;
}

/** Maps an altitude to an edge of its row, so that a line never crosses the numbers. The legend gives the exact value. */
export function createRowEdgeScale({ altitudesM, bottomM, topM }: Windgram, yScale: ChartScale): RowEdgeScale {
  const edgesM = [bottomM, ...pairs(altitudesM, (lowerM, upperM) => (lowerM + upperM) / 2), topM];
  return {
    getLowerEdgeY: (altitudeM) => yScale(edgesM.findLast((edgeM) => edgeM <= altitudeM) ?? bottomM),
    getUpperEdgeY: (altitudeM) => yScale(edgesM.find((edgeM) => edgeM >= altitudeM) ?? topM),
  };
}
