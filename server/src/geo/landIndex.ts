import {
  type Coordinates,
  createBoundsAround,
  EARTH_RADIUS_METERS,
  RADIANS_PER_DEGREE,
  splitAtAntimeridian,
  wrapLongitude,
} from '@wayside/core';
import Flatbush from 'flatbush';
import { type EncodedRing, LAND_UNITS_PER_DEGREE, readDataFile } from './dataFiles';

const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
const VALUES_PER_EDGE = 4;

export interface LandIndex {
  /**
   * Returns the distance in meters to land in a supported country: 0 on land, and null when it
   * exceeds `maxMeters`.
   */
  measureDistanceToLand(coordinates: Coordinates, maxMeters: number): number | null;
}

interface Edge {
  start: Coordinates;
  end: Coordinates;
}

// One typed array takes far less memory than an object for each edge.
function decodeEdges(rings: EncodedRing[]): Int32Array {
  const edgeCount = rings.reduce((sum, ring) => sum + ring.length / 2 - 1, 0);
  const edgeValues = new Int32Array(edgeCount * VALUES_PER_EDGE);
  let offset = 0;
  for (const ring of rings) {
    let [x = 0, y = 0] = ring;
    for (let index = 2; index < ring.length; index += 2) {
      edgeValues[offset++] = x;
      edgeValues[offset++] = y;
      x += ring[index] ?? 0;
      y += ring[index + 1] ?? 0;
      edgeValues[offset++] = x;
      edgeValues[offset++] = y;
    }
  }
  return edgeValues;
}

function readVertex(edgeValues: Int32Array, offset: number): Coordinates {
  return {
    lng: (edgeValues[offset] ?? 0) / LAND_UNITS_PER_DEGREE,
    lat: (edgeValues[offset + 1] ?? 0) / LAND_UNITS_PER_DEGREE,
  };
}

function readEdge(edgeValues: Int32Array, edgeIndex: number): Edge {
  const offset = edgeIndex * VALUES_PER_EDGE;
  return { start: readVertex(edgeValues, offset), end: readVertex(edgeValues, offset + 2) };
}

function buildEdgeTree(edgeValues: Int32Array): Flatbush {
  const edgeTree = new Flatbush(edgeValues.length / VALUES_PER_EDGE);
  for (let edgeIndex = 0; edgeIndex < edgeTree.numItems; edgeIndex++) {
    const { start, end } = readEdge(edgeValues, edgeIndex);
    edgeTree.add(
      Math.min(start.lng, end.lng),
      Math.min(start.lat, end.lat),
      Math.max(start.lng, end.lng),
      Math.max(start.lat, end.lat),
    );
  }
  edgeTree.finish();
  return edgeTree;
}

/** Returns 1 when the edge passes eastward due south of `point`, -1 when westward, otherwise 0. */
function getCrossingDirection(point: Coordinates, { start, end }: Edge): number {
  const startsWest = start.lng <= point.lng;
  const endsWest = end.lng <= point.lng;
  if (startsWest === endsWest) {
    return 0;
  }
  const fraction = (point.lng - start.lng) / (end.lng - start.lng);
  const crossingLat = start.lat + fraction * (end.lat - start.lat);
  return crossingLat <= point.lat ? Math.sign(end.lng - start.lng) : 0;
}

/** Returns meters east and north of `origin` on a plane, which suffices within a few kilometers. */
function projectVertex(origin: Coordinates, vertex: Coordinates): [x: number, y: number] {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return [
    wrapLongitude(vertex.lng - origin.lng) * metersPerLngDegree,
    (vertex.lat - origin.lat) * METERS_PER_DEGREE,
  ];
}

function measureDistanceToEdge(point: Coordinates, { start, end }: Edge): number {
  const [startX, startY] = projectVertex(point, start);
  const [endX, endY] = projectVertex(point, end);
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const lineFraction = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const edgeFraction = Math.max(0, Math.min(1, lineFraction));
  return Math.hypot(startX + edgeFraction * deltaX, startY + edgeFraction * deltaY);
}

/** Indexes polygon edges, so that a query reads a few edges instead of a continent's outline. */
export function loadLandIndex(): LandIndex {
  const edgeValues = decodeEdges(readDataFile('land'));
  const edgeTree = buildEdgeTree(edgeValues);

  // The winding number stays positive where polygons overlap, as an island in a dropped lake does.
  function isOnLand(point: Coordinates): boolean {
    const windingNumber = edgeTree
      .search(point.lng, -90, point.lng, point.lat)
      .reduce((sum, index) => sum + getCrossingDirection(point, readEdge(edgeValues, index)), 0);
    return windingNumber > 0;
  }

  return {
    measureDistanceToLand(coordinates, maxMeters) {
      if (isOnLand(coordinates)) {
        return 0;
      }
      const distances = splitAtAntimeridian(createBoundsAround(coordinates, maxMeters))
        .flatMap((bounds) => edgeTree.search(...bounds))
        .map((index) => measureDistanceToEdge(coordinates, readEdge(edgeValues, index)));
      const distanceMeters = Math.min(...distances);
      return distanceMeters <= maxMeters ? distanceMeters : null;
    },
  };
}
