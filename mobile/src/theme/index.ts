import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  ground: '#FFF8E7',
  surface: '#FFFEFA',
  ink: '#1A1A1D',
  muted: '#6B7280',
  /** Dividers and skeletons. */
  faint: '#EAE2CE',
  ok: '#15803D',
  soon: '#B45309',
  expired: '#B91C1C',
  scrim: 'rgba(26, 26, 29, 0.5)',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const corners = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 } as const;

/** The least size of anything that is tapped. */
export const TOUCH_SIZE = 44;

/** On a wide window the app keeps to a column of this width. */
export const MAX_CONTENT_WIDTH = 760;

export const fonts = { display: 'Overlock_900Black', text: 'Shanti_400Regular' } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typefaces = {
  hero: face(fonts.display, 32, 38),
  title: face(fonts.display, 24, 30),
  heading: face(fonts.display, 20, 26),
  label: face(fonts.display, 16, 20),
  lead: face(fonts.text, 24, 32),
  large: face(fonts.text, 18, 26),
  body: face(fonts.text, 16, 22),
  small: face(fonts.text, 14, 20),
  tiny: face(fonts.text, 12, 16),
};

export const outlined = {
  backgroundColor: colors.surface,
  borderColor: colors.ink,
  borderWidth: 1,
} satisfies ViewStyle;

export const raised = { boxShadow: '2px 3px 4px rgba(26, 26, 29, 0.2)' } satisfies ViewStyle;

export const pressedLook = { opacity: 0.6 } satisfies ViewStyle;
