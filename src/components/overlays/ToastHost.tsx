import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastContext } from '../../hooks/useToast';
import { SHADOWS } from '../../theme/tokens';
import { ThemedText } from '../ThemedText';

const TOAST_DURATION_MS = 2500;

/** Drawn at the top of the window, where neither the keyboard nor a sheet covers it. */
function ToastMessage({ message }: { message: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  const content = (
    <View
      className="absolute inset-x-gutter mt-2 items-center"
      style={{ top, pointerEvents: 'none' }}
    >
      <View
        accessible
        role="alert"
        className="max-w-content rounded-button bg-foreground px-4 py-3"
        style={SHADOWS.card}
      >
        <ThemedText variant="label" color="background">
          {message}
        </ThemedText>
      </View>
    </View>
  );
  if (Platform.OS !== 'ios') return content;
  // iOS draws modals above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage message={toast.message} />}
    </ToastContext>
  );
}
