import type { Bounds } from '@wayside/core';

// Cell sizes are powers of two, in degrees: cells nest, and dividing by a size is exact.
// No `Bounds` in this module crosses the antimeridian.

const MAX_CLUSTER_COUNT = 100;
const MAX_CELL_SIZE = 64;
// About 2 m.
const MIN_CELL_SIZE = 2 ** -16;
/** The values of `cell_counts.cell_size`, largest first. */
const COUNTED_CELL_SIZES = [2, 0.5, 0.125];

/** The cells `start` (inclusive) to `end` (exclusive) of the column or row `index`. */
export interface CellRun {
  size: number;
  index: number;
  start: number;
  end: number;
}

/** Disjoint parts that together cover an area. */
export interface AreaPartition {
  columnRuns: CellRun[];
  rowRuns: CellRun[];
  /** Strips that the area's border crosses. Each excludes its own east and north edges. */
  borderStrips: Bounds[];
}

/** Returns the extent of the cells that contain a point of `bounds`. */
function expandToCells([west, south, east, north]: Bounds, size: number): Bounds {
  const roundDown = (degrees: number): number => Math.floor(degrees / size) * size;
  return [roundDown(west), roundDown(south), roundDown(east) + size, roundDown(north) + size];
}

/** Returns the extent of the cells that lie wholly inside `bounds`. */
function shrinkToCells([west, south, east, north]: Bounds, size: number): Bounds {
  return [
    Math.ceil(west / size) * size,
    Math.ceil(south / size) * size,
    Math.floor(east / size) * size,
    Math.floor(north / size) * size,
  ];
}

function hasArea([west, south, east, north]: Bounds): boolean {
  return west < east && south < north;
}

function subtractBounds(outer: Bounds, inner: Bounds | undefined): Bounds[] {
  if (!inner) {
    return [outer];
  }
  const [west, south, east, north] = outer;
  const [innerWest, innerSouth, innerEast, innerNorth] = inner;
  const strips: Bounds[] = [
    [west, south, innerWest, north],
    [innerEast, south, east, north],
    [innerWest, south, innerEast, innerSouth],
    [innerWest, innerNorth, innerEast, north],
  ];
  return strips.filter(hasArea);
}

function countCells(areas: Bounds[], size: number): number {
  return areas
    .map((area) => expandToCells(area, size))
    .reduce(
      (sum, [west, south, east, north]) => sum + ((east - west) * (north - south)) / size ** 2,
      0,
    );
}

/** Splits `strip` along its longer side, because each run costs one index lookup. */
function addCellRuns(partition: AreaPartition, strip: Bounds, size: number): void {
  const [west, south, east, north] = strip.map((degrees) => degrees / size) as Bounds;
  if (east - west <= north - south) {
    for (let index = west; index < east; index++) {
      partition.columnRuns.push({ size, index, start: south, end: north });
    }
  } else {
    for (let index = south; index < north; index++) {
      partition.rowRuns.push({ size, index, start: west, end: east });
    }
  }
}

/** Returns the smallest cell size that covers `areas` with at most `MAX_CLUSTER_COUNT` cells. */
export function chooseClusterSize(areas: Bounds[]): number {
  let size = MAX_CELL_SIZE;
  while (size > MIN_CELL_SIZE && countCells(areas, size / 2) <= MAX_CLUSTER_COUNT) {
    size /= 2;
  }
  return size;
}

/** Fills `area` with the largest counted cells that fit, then the remainder with smaller ones. */
export function partitionArea(area: Bounds, clusterSize: number): AreaPartition {
  const partition: AreaPartition = { columnRuns: [], rowRuns: [], borderStrips: [] };
  let filledBounds: Bounds | undefined;
  for (const size of COUNTED_CELL_SIZES) {
    const innerBounds = shrinkToCells(area, size);
    if (size <= clusterSize && hasArea(innerBounds)) {
      for (const strip of subtractBounds(innerBounds, filledBounds)) {
        addCellRuns(partition, strip, size);
      }
      filledBounds = innerBounds;
    }
  }
  partition.borderStrips = subtractBounds(expandToCells(area, MIN_CELL_SIZE), filledBounds);
  return partition;
}

export function getCellBounds(columnIndex: number, rowIndex: number, size: number): Bounds {
  return [
    Math.max(-180, columnIndex * size),
    Math.max(-90, rowIndex * size),
    Math.min(180, (columnIndex + 1) * size),
    Math.min(90, (rowIndex + 1) * size),
  ];
}
