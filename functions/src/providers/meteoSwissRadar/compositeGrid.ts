/** The grid of the radar composite, in LV95 (EPSG:2056). Row 0 is the north edge. */
export const COMPOSITE_GRID = {
  columnCount: 710,
  rowCount: 640,
  westEdgeM: 2_255_000,
  northEdgeM: 1_480_000,
  cellSizeM: 1000,
  projection:
    '+proj=somerc +lat_0=46.95240555555556 +lon_0=7.439583333333333 +k_0=1 +x_0=2600000 +y_0=1200000 +ellps=bessel ' +
    '+towgs84=674.374,15.056,405.346,0,0,0,0 +units=m +no_defs',
} as const;
