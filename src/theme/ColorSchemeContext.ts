import { createContext, use } from 'react';

import { COLOR_SCHEMES, type RoleColors } from './tokens';

export const ColorSchemeContext = createContext<keyof typeof COLOR_SCHEMES>('light');

/** Returns the active colours, for the props and canvases that take no class. */
export function useColors(): RoleColors {
  return COLOR_SCHEMES[use(ColorSchemeContext)];
}
