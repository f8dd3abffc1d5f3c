import { type Database, Q } from '@nozbe/watermelondb';

import type { Layout } from '../domain/layouts/Layout';
import { fetchRecords } from './database/records';
import { layoutsTable } from './database/tables';

export interface LayoutStore {
  getActiveLayout: () => Promise<Layout | null>;
}

export function createLayoutStore(database: Database): LayoutStore {
  return {
    async getActiveLayout() {
      const [layout] = await fetchRecords(database, layoutsTable, Q.where('active', true));
      return layout ?? null;
    },
  };
}
