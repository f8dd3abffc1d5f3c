// The 'worklet' directives let the drag gesture call these functions on the UI thread.

/** Left and right are as each player sees them: `oppR` is on the left of the screen. */
export const ZONES = ['ownL', 'ownR', 'oppL', 'oppR'] as const;

type Zone = (typeof ZONES)[number];

/** Row 1 is the upper row, nearest the centre line. */
export const ROWS = [1, 2, 3] as const;

export type Row = (typeof ROWS)[number];

/** In screen order, from top to bottom. */
export const TERRITORIES = ['opponent', 'own'] as const;

export type Territory = (typeof TERRITORIES)[number];

/** One side of one row. */
export interface BoardArea {
  readonly zone: Zone;
  readonly row: Row;
}

interface ScreenRow {
  readonly territory: Territory;
  readonly left: BoardArea;
  readonly right: BoardArea;
}

function createScreenRow(territory: Territory, row: Row): ScreenRow {
  const isOwn = territory === 'own';
  return {
    territory,
    left: { zone: isOwn ? 'ownL' : 'oppR', row },
    right: { zone: isOwn ? 'ownR' : 'oppL', row },
  };
}

/** The six rows as the player sees them, from top to bottom. */
export const SCREEN_ROWS: readonly ScreenRow[] = [
  ...ROWS.map(row => createScreenRow('opponent', row)).reverse(),
  ...ROWS.map(row => createScreenRow('own', row)),
];

export const BOARD_AREAS = SCREEN_ROWS.flatMap(({ left, right }) => [left, right]);

export function getTerritory(zone: Zone): Territory {
  'worklet';
  return zone === 'ownL' || zone === 'ownR' ? 'own' : 'opponent';
}

export function isOnScreenLeft(zone: Zone): boolean {
  'worklet';
  return zone === 'ownL' || zone === 'oppR';
}

export function isSameArea(first: BoardArea, second: BoardArea): boolean {
  'worklet';
  return first.zone === second.zone && first.row === second.row;
}

export function getAreaKey({ zone, row }: BoardArea): string {
  return `${zone}${row}`;
}

export function getTerritoryAreas(territory: Territory): BoardArea[] {
  return BOARD_AREAS.filter(area => getTerritory(area.zone) === territory);
}
