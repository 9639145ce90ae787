// The Wayside mark: a stand's awning inside a map pin. `npm run generate:artwork -w mobile` derives
// mark.svg, the app icons and the launch screen images from these paths.

/** Width and height of the paths' coordinate system. */
export const MARK_SIZE = 96;

const TEAL = '#007E7E';
export const TURQUOISE = '#40E0D0';
const WHITE = '#FFFFFF';

/** Bottom layer first. Layers above the pin must not overlap: the monochrome icon cuts them out. */
export const MARK_LAYERS = [
  {
    name: 'pin',
    fill: TEAL,
    pathData:
      'M48 1 A38 38 0 0 1 86 39 C86 61 65 81 51.4 93.6 A5 5 0 0 1 44.6 93.6 C31 81 10 61 10 39 A38 38 0 0 1 48 1 Z',
  },
  {
    name: 'whiteStripes',
    fill: WHITE,
    pathData: [
      'M32 18 H36.8 L32.2 33.5 V35 A4.8 4.8 0 0 1 22.6 35 V33.5 L29.3 19.7 A3 3 0 0 1 32 18 Z',
      'M44.9 18 H51.1 L52.7 33.5 V35.1 A4.7 4.7 0 0 1 43.3 35.1 V33.5 Z',
      'M59.2 18 H64 A3 3 0 0 1 66.7 19.7 L73.4 33.5 V35 A4.8 4.8 0 0 1 63.8 35 V33.5 Z',
    ].join(' '),
  },
  {
    name: 'turquoiseStripes',
    fill: TURQUOISE,
    pathData: [
      'M37.7 18 H44 L42.4 33.5 V35.1 A4.65 4.65 0 0 1 33.1 35.1 V33.5 Z',
      'M52 18 H58.3 L62.9 33.5 V35.1 A4.65 4.65 0 0 1 53.6 35.1 V33.5 Z',
    ].join(' '),
  },
  {
    name: 'counter',
    fill: WHITE,
    pathData:
      'M31.2 39.3 A5.7 5.7 0 0 0 32.65 37.4 A5.6 5.6 0 0 0 34.1 39.3 V54 H61.9 V39.3 A5.6 5.6 0 0 0 63.35 37.4 A5.7 5.7 0 0 0 64.8 39.3 V61 A3 3 0 0 1 61.8 64 H34.2 A3 3 0 0 1 31.2 61 Z',
  },
  {
    name: 'produce',
    fill: TURQUOISE,
    pathData: [
      'M36.9 53 A3.8 3.8 0 1 1 42.3 53 Z',
      'M45.3 53 A3.8 3.8 0 1 1 50.7 53 Z',
      'M53.7 53 A3.8 3.8 0 1 1 59.1 53 Z',
    ].join(' '),
  },
] as const;
