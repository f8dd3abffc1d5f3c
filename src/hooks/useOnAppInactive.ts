import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls `onInactive` when the app stops being the one that the player is using. */
export function useOnAppInactive(onInactive: () => void): void {
  const handleInactive = useEffectEvent(onInactive);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') handleInactive();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    // Android stays 'active' under the notification drawer, and emits 'blur' instead.
    if (Platform.OS !== 'android') return;
    const subscription = AppState.addEventListener('blur', () => handleInactive());
    return () => subscription.remove();
  }, []);
}
