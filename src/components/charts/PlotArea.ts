/** The rectangle of a chart in which data is drawn, in the Svg's coordinates. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps a value or a time in milliseconds to a coordinate, as a d3 scale does. */
export type ChartScale = (value: number) => number;
