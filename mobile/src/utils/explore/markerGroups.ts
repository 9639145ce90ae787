import {
  type Bounds,
  type Coordinates,
  getBoundsCenter,
  getBoundsSpan,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@wayside/core';

export const MAX_MARKER_COUNT = 200;
const SPACING_GROWTH_FACTOR = 1.25;

export interface Viewport {
  bounds: Bounds;
  widthPoints: number;
}

/** The marker is drawn at the first member. */
export type MarkerGroup<Member> = [anchor: Member, ...others: Member[]];

interface ScreenPoint {
  x: number;
  y: number;
}

/** Web Mercator, in points. Only the differences between results are meaningful. */
function createProjection({ bounds, widthPoints }: Viewport): (point: Coordinates) => ScreenPoint {
  const centerLng = getBoundsCenter(bounds).lng;
  const pointsPerDegree = widthPoints / getBoundsSpan(bounds).lngSpan;
  return ({ lat, lng }) => ({
    x: wrapLongitude(lng - centerLng) * pointsPerDegree,
    y: (Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE) * pointsPerDegree,
  });
}

/**
 * Partitions `members` into at most `MAX_MARKER_COUNT` groups whose anchors are at least
 * `spacingPoints` apart on the screen. Earlier members become the anchors.
 */
export function groupMarkers<Member extends Coordinates>(
  members: Member[],
  viewport: Viewport,
  spacingPoints: number,
): MarkerGroup<Member>[] {
  const projectPoint = createProjection(viewport);
  const anchors: (ScreenPoint & { group: MarkerGroup<Member> })[] = [];
  for (const member of members) {
    const { x, y } = projectPoint(member);
    const nearAnchor = anchors.find(
      (anchor) => (anchor.x - x) ** 2 + (anchor.y - y) ** 2 < spacingPoints ** 2,
    );
    if (nearAnchor) {
      nearAnchor.group.push(member);
    } else if (anchors.length < MAX_MARKER_COUNT) {
      anchors.push({ x, y, group: [member] });
    } else {
      return groupMarkers(members, viewport, spacingPoints * SPACING_GROWTH_FACTOR);
    }
  }
  return anchors.map((anchor) => anchor.group);
}
