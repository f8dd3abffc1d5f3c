import { QueryClient } from '@tanstack/react-query';

/** The data is local: queries need no network or retry, and only a write makes them stale. */
export function createQueryClient(): QueryClient {
  const localOptions = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...localOptions, staleTime: Infinity }, mutations: localOptions },
  });
}
