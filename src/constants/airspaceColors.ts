/** For the map, which is light in both themes, and for light surfaces. */
export const airspaceColors = {
  controlled: '#BF4040',
  restricted: '#857A00',
  danger: '#B86A1E',
  aerodrome: '#64609B',
  informational: '#5B6470',
  protectedArea: '#0D8070',
  cable: '#D0142C',
} as const;

export const darkSurfaceAirspaceColors: Record<keyof typeof airspaceColors, string> = {
  controlled: '#EF8585',
  restricted: '#CFC24A',
  danger: '#EBA660',
  aerodrome: '#A9A5E0',
  informational: '#A3ADBA',
  protectedArea: '#4FCBB8',
  cable: '#FF7A88',
};

/** Backgrounds of the blocks in the airspace column. */
export const airspaceContainerColors = {
  light: {
    controlled: '#F9E7E7',
    restricted: '#F5F1CB',
    danger: '#FBE9D5',
    aerodrome: '#E9E8F5',
    informational: '#ECEFF2',
  },
  dark: {
    controlled: '#402526',
    restricted: '#383511',
    danger: '#412C15',
    aerodrome: '#2D2B48',
    informational: '#293037',
  },
} as const;
