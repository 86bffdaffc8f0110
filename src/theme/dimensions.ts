export const spacing = { gutter: 16, cardPadding: 14, rowGap: 8, sectionGap: 12 } as const;

export const radii = { card: 16, control: 12, sheet: 24 } as const;

export const sizes = { touchTarget: 44, button: 50, floatingButton: 56 } as const;

/** Passed as `style`, because NativeWind turns shadow classes into Android's harder elevation. */
export const shadows = {
  card: { boxShadow: '0 0 0 1px rgba(17, 24, 39, 0.04), 0 1px 3px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(37, 99, 235, 0.35)' },
} as const;
