import type { RandomSource } from '../domain/random/random';
import { useServices } from '../services/ServicesContext';

export function useRandom(): RandomSource {
  return useServices().random;
}
