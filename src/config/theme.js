import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";

const createFont = (fontSize, lineHeight, fontWeight, letterSpacing = 0) => ({
  fontFamily: MD3LightTheme.fonts.default.fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

export const TEXT_VARIANTS = {
  tiny: createFont(12, 16, "700"),
  overline: createFont(12, 16, "700", 0.8),
  caption: createFont(13, 18, "400"),
  label: createFont(13, 18, "700"),
  body: createFont(15, 21, "400"),
  bodyStrong: createFont(15, 21, "700"),
  subtitle: createFont(17, 23, "700"),
  heading: createFont(20, 26, "800"),
  title: createFont(24, 30, "900"),
  result: createFont(40, 48, "900"),
};

/** Maps the design tokens onto every MD3 role, so that no Paper default shows. */
const createTheme = (baseTheme, tokens) => ({
  ...baseTheme,
  fonts: configureFonts({ config: TEXT_VARIANTS }),
  colors: {
    ...baseTheme.colors,
    ...tokens,
    onPrimaryContainer: tokens.primary,
    secondary: tokens.primary,
    onSecondary: tokens.onPrimary,
    secondaryContainer: tokens.primaryContainer,
    onSecondaryContainer: tokens.primary,
    tertiary: tokens.lock,
    onTertiary: tokens.onPrimary,
    tertiaryContainer: tokens.primaryContainer,
    onTertiaryContainer: tokens.primary,
    onErrorContainer: tokens.error,
    onBackground: tokens.text,
    onSurface: tokens.text,
    surfaceVariant: tokens.primaryContainer,
    onSurfaceVariant: tokens.secondaryText,
    surfaceDisabled: tokens.border,
    onSurfaceDisabled: tokens.secondaryText,
    outline: tokens.ladderLine,
    outlineVariant: tokens.border,
    inverseSurface: tokens.toast,
    inverseOnSurface: tokens.onToast,
    inversePrimary: tokens.toastAction,
    elevation: {
      level0: "transparent",
      level1: tokens.surface,
      level2: tokens.surface,
      level3: tokens.surface,
      level4: tokens.surface,
      level5: tokens.surface,
    },
  },
});

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
