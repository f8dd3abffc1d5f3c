import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import type { Settings } from '../domain/settings/Settings';
import { ColorSchemeContext } from './ColorSchemeContext';
import { ColorScope } from './ColorScope';

interface Props {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function AppearanceProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ColorScope>{children}</ColorScope>
    </ColorSchemeContext>
  );
}
