export const ZERO_CELSIUS_K = 273.15;

/** m/s² */
export const GRAVITY = 9.80665;

/** J/(kg·K) */
export const DRY_AIR_GAS_CONSTANT = 287.05;

/** J/(kg·K), at constant pressure. */
export const DRY_AIR_HEAT_CAPACITY = 1004.67;

/** J/kg, at 0 °C. */
export const VAPORISATION_HEAT = 2_500_840;

/** The molar mass of water divided by that of dry air. */
export const MOLAR_MASS_RATIO = 0.622;
