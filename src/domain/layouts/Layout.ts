import type { BoardArea } from '../board/areas';

/** One card in a slot. The entries that share `zone`, `row` and `position` form that slot. */
export interface SlotEntry extends BoardArea {
  /** Counts from 1 at the outer edge. */
  readonly position: number;
  readonly cardId: number;
}

export interface Layout {
  readonly id: string;
  readonly name: string;
  readonly active: boolean;
  readonly slots: readonly SlotEntry[];
  readonly createdAt: string;
  readonly updatedAt: string;
}

/** The part of a layout that the player edits. */
export type LayoutContent = Pick<Layout, 'id' | 'name' | 'slots'>;

export function findActiveLayout(layouts: readonly Layout[]): Layout | null {
  return layouts.find(layout => layout.active) ?? null;
}
