import { useState } from 'react';

import { useServices } from '../services/ServicesContext';

/** Returns one new id for the life of the caller, so that saving twice cannot insert twice. */
export function useNewRecordId(): string {
  const [id] = useState(useServices().createId);
  return id;
}
