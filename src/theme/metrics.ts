export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { sm: 12, md: 16, lg: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const TAB_BAR_HEIGHT = 64;

/** Centers content and caps its width on a tablet. */
export const contentColumn = { width: '100%', maxWidth: 600, alignSelf: 'center' } as const;
