/** Left and right are as each player sees them: `oppR` is on the left of the screen. */
export const ZONES = ['ownL', 'ownR', 'oppL', 'oppR'] as const;

export type Zone = (typeof ZONES)[number];

/** Row 1 is the upper row, nearest the centre line. */
export const ROWS = [1, 2, 3] as const;

export type Row = (typeof ROWS)[number];

export type Territory = 'own' | 'opponent';

/** One side of one row. */
export interface BoardArea {
  readonly zone: Zone;
  readonly row: Row;
}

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

export function getTerritory(zone: Zone): Territory {
  return zone === 'ownL' || zone === 'ownR' ? 'own' : 'opponent';
}
