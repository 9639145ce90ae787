import { getCyclicItem } from '../cyclicItem';
import { drawCircle, drawGroup, drawLine, drawRect, drawRow, drawShape } from './svg';

const PALETTES = {
  spring: {
    sky: '#D8F1F2',
    mountain: '#AED3CF',
    hill: '#C2E0A8',
    field: '#A9D493',
    foliage: ['#F5C3D2', '#8FC779'],
    speck: '#FFFFFF',
  },
  summer: {
    sky: '#CDEEF1',
    mountain: '#9CCBC4',
    hill: '#A9D3A0',
    field: '#8EC483',
    foliage: ['#5CA463', '#78B86C'],
    speck: '#F9E27A',
  },
  autumn: {
    sky: '#FBEBD3',
    mountain: '#D8BBA6',
    hill: '#DDC47F',
    field: '#BFBE72',
    foliage: ['#DC6335', '#EFA63C'],
    speck: '#DC6335',
  },
  winter: {
    sky: '#C4E2EF',
    mountain: '#A3C2D8',
    hill: '#E1EDF5',
    field: '#F1F7FB',
    foliage: ['#FFFFFF', '#D7E7F1'],
    speck: '#D3E4EF',
  },
};

export type SeasonName = keyof typeof PALETTES;

const HILL_PATHS = [
  'M0 520Q220 400 520 500T1200 450V900H0Z',
  'M0 450Q300 560 640 490T1200 530V900H0Z',
  'M0 540Q380 420 700 500T1200 480V900H0Z',
];
const SPECK_COUNT = 36;

function drawCloud(x: number, y: number, scale: number): string {
  const shapes = [
    drawRect(-90, -20, 180, 44, '#FFFFFF', 22),
    drawCircle(-25, -22, 36, '#FFFFFF'),
    drawCircle(28, -16, 27, '#FFFFFF'),
  ];
  return drawGroup(shapes, { x, y, scale });
}

function drawMaple(color: string): string {
  return drawGroup([
    drawCircle(0, -150, 62, color),
    drawCircle(-44, -108, 44, color),
    drawCircle(44, -108, 44, color),
    drawLine('M0 0V-140M0 -70L-32 -108M0 -90L28 -122', '#7C5A3E', 10),
  ]);
}

function drawFir(): string {
  return drawGroup([
    drawRect(-7, -30, 14, 30, '#7C5A3E'),
    drawShape('M0 -200L40 -130H22L56 -76H34L70 -24H-70L-34 -76H-56L-22 -130H-40Z', '#3E8272'),
  ]);
}

function drawBarn(): string {
  return drawGroup([
    drawShape('M-75 0V-80L-48 -128L0 -150L48 -128L75 -80V0Z', '#C4503F'),
    drawLine('M-80 -76L-50 -130L0 -153L50 -130L80 -76', '#FFFFFF', 9),
    drawLine('M-28 -3V-60H28V-3L-28 -60M28 -60L-28 -3', '#FFFFFF', 5),
    drawRect(-10, -112, 20, 22, '#FFFFFF', 2),
  ]);
}

function drawFence(): string {
  const posts = drawRow({ count: 21, spacing: 60 }, () => drawRect(-4, -46, 8, 50, '#C7AB86', 3));
  return drawGroup([drawLine('M-600 -34H600M-600 -16H600', '#D6BE9C', 5), posts], {
    x: 600,
    y: 640,
  });
}

/** Fills 1200 x 900 units. `variant` selects the hills, the sky and the trees. */
export function drawLandscape(season: SeasonName, variant: number): string {
  const { sky, mountain, hill, field, foliage, speck } = PALETTES[season];
  const landmarks = [drawMaple(getCyclicItem(foliage, variant)), drawBarn(), drawFir()];
  const specks = Array.from({ length: SPECK_COUNT }, (_, index) =>
    drawCircle((index * 173 + variant * 59) % 1200, 670 + ((index * index * 37) % 220), 5, speck),
  );

  return drawGroup([
    drawRect(0, 0, 1200, 900, sky),
    drawCircle(getCyclicItem([1020, 190], variant), 230, 58, '#FCE08A'),
    drawCloud(getCyclicItem([170, 1030], variant), 240, 1),
    drawCloud(400 + ((variant * 131) % 450), 95, 0.7),
    drawShape('M0 440Q130 300 300 390T640 370T960 380T1200 350V900H0Z', mountain),
    drawShape(getCyclicItem(HILL_PATHS, variant), hill),
    drawGroup([drawFir()], { x: 50, y: 560, scale: 0.55 }),
    drawGroup([drawFir()], { x: 1150, y: 565, scale: 0.65 }),
    drawShape('M0 590Q600 550 1200 590V900H0Z', field),
    drawGroup([getCyclicItem(landmarks, variant)], { x: 175, y: 590 }),
    drawGroup([getCyclicItem(landmarks, variant + 1)], { x: 1020, y: 590 }),
    drawFence(),
    ...specks,
  ]);
}
