import { createContext } from 'react';

import type { Repository } from '../store/Repository';
import type { Services } from './Services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

/** Holds the result of `Services.openRepository`. */
export const RepositoryContext = createContext<Repository | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useRepository(): Repository {
  return useRequiredContext(RepositoryContext, 'RepositoryContext');
}
