export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  cardBackground: '#1C1C26',
  controlBackground: '#242432',
  floatingBackground: '#13131AE6',
  backdrop: '#000000A6',
  divider: '#FFFFFF14',
  outline: '#FFFFFF24',
  text: '#F0EFE8',
  secondaryText: '#A9A7B1',
  disabledText: '#5C5A65',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  onAccent: '#15110A',
  success: '#34C97E',
  danger: '#F08080',
  info: '#6FAAE8',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { thumbnail: 14, input: 16, card: 20, button: 30, sheet: 32 };

export const MIN_TOUCH_SIZE = 44;

/** Montserrat has no Hangul; fontWeight gives the system fallback font the same weight. */
export const fonts = {
  medium: { fontFamily: 'Montserrat-Medium', fontWeight: '500' },
  semiBold: { fontFamily: 'Montserrat-SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'Montserrat-Bold', fontWeight: '700' },
  extraBold: { fontFamily: 'Montserrat-ExtraBold', fontWeight: '800' },
};

export const typography = {
  largeTitle: { ...fonts.extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -1 },
  title: { ...fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  subtitle: { ...fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { ...fonts.medium, fontSize: 15, lineHeight: 23 },
  body: { ...fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    ...fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  caption: { ...fonts.medium, fontSize: 12, lineHeight: 17 },
  badge: { ...fonts.semiBold, fontSize: 11, lineHeight: 15 },
};

/** Returns `hexColor` (#RRGGBB) with `opacity` from 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
