export type { Frame, FrameLayer } from './createFrameQuery';
export { updateForecastSelection, useForecastSelection } from './selectionStore';
export { useForecastFrame } from './useForecastFrame';
export { useForecastRuns } from './useForecastRuns';
