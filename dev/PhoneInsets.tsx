import { type ReactNode, useEffect, useState } from 'react';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_COMPACT_HEIGHT = 680;

const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS = { top: 24, right: 0, bottom: 16, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

/** Returns the insets of a phone with a notch, or of a compact phone without one. */
function getInsets({ clientWidth, clientHeight }: HTMLElement): EdgeInsets {
  if (Math.max(clientWidth, clientHeight) <= MAX_COMPACT_HEIGHT) return COMPACT_INSETS;
  return clientWidth > clientHeight ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
}

interface Props {
  container: HTMLElement;
  children: ReactNode;
}

export function PhoneInsets({ container, children }: Props): ReactNode {
  const [insets, setInsets] = useState(() => getInsets(container));

  useEffect(() => {
    const observer = new ResizeObserver(() => setInsets(getInsets(container)));
    observer.observe(container);
    return () => observer.disconnect();
  }, [container]);

  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
