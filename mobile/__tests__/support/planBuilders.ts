import { buildStand } from './builders';
import { DEFAULT_POSITION } from './fakeAdapters';

/** The stand is `latOffset` degrees north of the device. 0.1 degree is a drive of 9 mi or 16 min. */
export function buildStop(name, { latOffset = 0, visited = false, ...fields } = {}) {
  const stand = buildStand({ name, lat: DEFAULT_POSITION.lat + latOffset, payment: [], ...fields });
  return { standId: stand.id, order: 0, visited, stand };
}

export function buildUnlistedStop() {
  return { ...buildStop('Hidden'), stand: null };
}

/** The shortest order is Alder, Birch, Cedar. */
export function buildDetourStops() {
  return [
    buildStop('Alder'),
    buildStop('Cedar', { latOffset: 0.2 }),
    buildStop('Birch', { latOffset: 0.1 }),
  ];
}

export function buildFullPlanStops() {
  return Array.from({ length: 15 }, (_, index) => buildStop(`Stand ${index}`));
}
