import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { ...fonts.medium, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accentBright,
    onPrimary: colors.onAccent,
    primaryContainer: colors.controlBackground,
    onPrimaryContainer: colors.accentBright,
    secondary: colors.accent,
    secondaryContainer: colors.controlBackground,
    onSecondaryContainer: colors.text,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.cardBackground,
    onSurfaceVariant: colors.secondaryText,
    inverseSurface: colors.controlBackground,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentBright,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger,
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.controlBackground,
      level3: colors.cardBackground,
      level4: colors.controlBackground,
      level5: colors.controlBackground,
    },
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentBright,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.accentBright,
  },
};
