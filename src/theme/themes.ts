import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';
import { fonts } from './textStyles';

interface AppTheme extends MD3Theme {
  palette: Palette;
}

/** Every one of Paper's colours is set, so that none of its purple shows. */
function paperColors(palette: Palette): MD3Theme['colors'] {
  const { card, green, greenTint, muted, onFill, secondText, text } = palette;
  return {
    primary: green,
    onPrimary: onFill,
    primaryContainer: greenTint,
    onPrimaryContainer: green,
    secondary: green,
    onSecondary: onFill,
    secondaryContainer: greenTint,
    onSecondaryContainer: green,
    tertiary: green,
    onTertiary: onFill,
    tertiaryContainer: greenTint,
    onTertiaryContainer: green,
    error: palette.red,
    onError: onFill,
    errorContainer: palette.redTint,
    onErrorContainer: palette.red,
    background: palette.background,
    onBackground: text,
    surface: card,
    onSurface: text,
    surfaceVariant: muted,
    onSurfaceVariant: secondText,
    surfaceDisabled: muted,
    onSurfaceDisabled: secondText,
    outline: palette.fieldOutline,
    outlineVariant: palette.border,
    inverseSurface: text,
    inverseOnSurface: card,
    inversePrimary: greenTint,
    shadow: palette.backdrop,
    scrim: palette.backdrop,
    backdrop: palette.backdrop,
    elevation: {
      level0: 'transparent',
      level1: card,
      level2: card,
      level3: card,
      level4: card,
      level5: card,
    },
  };
}

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    palette,
    colors: paperColors(palette),
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: '400', letterSpacing: 0 },
    }),
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function navigationThemeOf({
  dark,
  palette,
}: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.green,
      background: palette.background,
      card: palette.card,
      text: palette.text,
      border: palette.border,
      notification: palette.red,
    },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
