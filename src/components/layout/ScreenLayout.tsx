import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../ThemedText';
import { BackButton, type BackButtonKind } from './BackButton';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface Props {
  title: string;
  children: ReactNode;
  backButtonKind?: BackButtonKind;
  headerAction?: ReactNode;
  /** A row of buttons that stays at the bottom of the screen. */
  footer?: ReactNode;
  /** False if `children` do their own scrolling and set their own gutters. */
  isScrollable?: boolean;
}

export function ScreenLayout({
  title,
  children,
  backButtonKind = 'back',
  headerAction,
  footer,
  isScrollable = true,
}: Props): ReactNode {
  return (
    <ScreenFrame>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <BackButton kind={backButtonKind} />
        <ThemedText role="heading" variant="screenTitle" numberOfLines={1} className="flex-1">
          {title}
        </ThemedText>
        {headerAction}
      </View>
      <View className="flex-1">
        {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
      </View>
      {footer && (
        <View className="flex-row gap-2 border-t border-divider px-gutter py-3">{footer}</View>
      )}
    </ScreenFrame>
  );
}
