import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { useColors } from '../theme/ColorSchemeContext';
import type { ColorRole } from '../theme/tokens';

interface Props {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

export const ThemedIcon = memo(function ThemedIcon({
  icon: Glyph,
  color = 'foreground',
  size = 22,
}: Props): ReactNode {
  return <Glyph aria-hidden color={useColors()[color]} size={size} />;
});
