import { type Database, Q } from '@nozbe/watermelondb';

import { findActiveLayout, type Layout, type LayoutContent } from '../domain/layouts/Layout';
import {
  type BatchOperation,
  fetchRecords,
  prepareDelete,
  prepareInsert,
  prepareUpdate,
  writeBatch,
} from './database/records';
import { layoutsTable } from './database/tables';

/** Keeps exactly one layout active while there is any. */
export interface LayoutStore {
  /** Returns the layouts, oldest first. */
  listLayouts: () => Promise<Layout[]>;
  /** Inserts or updates a layout. The first layout becomes active. */
  saveLayout: (layout: LayoutContent, savedAt: string) => Promise<void>;
  activateLayout: (layoutId: string) => Promise<void>;
  deleteLayout: (layoutId: string) => Promise<void>;
}

/** Updates each of `layouts` whose `active` flag must change for `activeId` to be the only one. */
function prepareActivation(
  layouts: readonly Layout[],
  activeId: string | undefined,
): BatchOperation[] {
  return layouts
    .filter(layout => layout.active !== (layout.id === activeId))
    .map(layout => prepareUpdate(layoutsTable, { ...layout, active: !layout.active }));
}

export function createLayoutStore(database: Database): LayoutStore {
  function listLayouts(): Promise<Layout[]> {
    return fetchRecords(database, layoutsTable, Q.sortBy('created_at_iso'), Q.sortBy('id'));
  }

  return {
    listLayouts,

    saveLayout: ({ id, name, slots }, savedAt) =>
      writeBatch(database, async () => {
        const layouts = await listLayouts();
        const storedLayout = layouts.find(layout => layout.id === id);
        const content = { id, name, slots, updatedAt: savedAt };
        if (storedLayout) return [prepareUpdate(layoutsTable, { ...storedLayout, ...content })];
        return [
          prepareInsert(layoutsTable, {
            ...content,
            active: layouts.length === 0,
            createdAt: savedAt,
          }),
        ];
      }),

    activateLayout: layoutId =>
      writeBatch(database, async () => prepareActivation(await listLayouts(), layoutId)),

    deleteLayout: layoutId =>
      writeBatch(database, async () => {
        const remainingLayouts = (await listLayouts()).filter(layout => layout.id !== layoutId);
        const activeLayout = findActiveLayout(remainingLayouts) ?? remainingLayouts.at(-1);
        return [
          prepareDelete(layoutsTable, layoutId),
          ...prepareActivation(remainingLayouts, activeLayout?.id),
        ];
      }),
  };
}
