export const ZOOM_LIMITS = { minZoom: 5, maxZoom: 17 } as const;

/** Shows a flying area with its take-offs, landings and obstacles. */
export const FLYING_AREA_ZOOM = 11.5;
