export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const layout = { screenPadding: 16, cardPadding: 16, cardGap: 12, sheetPadding: 20 } as const;

export const radius = { cell: 5, segment: 8, button: 12, input: 16, card: 20, sheet: 24, pill: 999 } as const;

export const size = { touchTarget: 44, chip: 36, badge: 22, input: 48, tabBar: 70 } as const;

export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.16)',
  sheet: '0 -4px 16px rgba(0, 0, 0, 0.18)',
  tabBar: '0 -2px 8px rgba(0, 0, 0, 0.06)',
} as const;
