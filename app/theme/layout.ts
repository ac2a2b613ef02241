export const spacing = { none: 0, xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 8, control: 12, card: 16, pill: 999 } as const;

export const shadows = {
  card: { boxShadow: '0 3px 10px rgba(200, 169, 110, 0.15)' },
  floating: { boxShadow: '0 4px 12px rgba(13, 27, 42, 0.28)' },
} as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 520;
