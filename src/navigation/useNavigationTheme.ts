import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { use, useMemo } from 'react';

import { ColorSchemeContext } from '../theme/ColorSchemeContext';
import { COLOR_SCHEMES } from '../theme/tokens';

/** The native stack draws this theme's background behind a screen during a transition. */
export function useNavigationTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: COLOR_SCHEMES[scheme].background },
    };
  }, [scheme]);
}
