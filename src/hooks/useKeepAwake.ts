import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    setKeepAwake(true);
    return () => setKeepAwake(false);
  }, [isEnabled, setKeepAwake]);
}
