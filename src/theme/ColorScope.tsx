import mapKeys from 'lodash-es/mapKeys';
import mapValues from 'lodash-es/mapValues';
import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from './ColorSchemeContext';
import { COLOR_SCHEMES, getColorVariable } from './tokens';

const SCHEME_VARIABLES = mapValues(COLOR_SCHEMES, roleColors =>
  vars(mapKeys(roleColors, (_, role) => getColorVariable(role))),
);

/** Defines the colour variables for a view hierarchy: the app's root, or the content of a modal. */
export function ColorScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-1" style={SCHEME_VARIABLES[use(ColorSchemeContext)]}>
      {children}
    </View>
  );
}
