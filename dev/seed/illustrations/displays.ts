import { getCyclicItem } from '../cyclicItem';
import { drawCircle, drawEllipse, drawGroup, drawLine, drawRect, drawRow, drawShape } from './svg';

const LEAF_COLOR = '#4F9A55';
const LABEL_COLOR = '#FFF8E7';

function drawCrate(contents: string[]): string {
  return drawGroup([
    ...contents,
    drawRect(-64, -40, 128, 40, '#E2BC87', 4),
    drawLine('M-61 -20H61', '#C99D62', 3),
    drawRect(-18, -29, 36, 18, LABEL_COLOR, 3),
  ]);
}

function drawPile(count: number, size: number, drawItem: (index: number) => string): string {
  const rows = [2, 1, 0].map((level) =>
    drawRow({ count: count - level, spacing: size, y: -46 - level * size * 0.7 }, (index) =>
      drawItem(index + level * 2),
    ),
  );
  return drawCrate(rows);
}

function drawFruit(colors: string[], radius: number): string {
  return drawPile(Math.floor(60 / radius), radius * 2, (index) =>
    drawGroup(
      [
        drawCircle(0, 0, 15, getCyclicItem(colors, index)),
        drawCircle(-5, -4, 3.5, '#FFFFFF55'),
        drawLine('M-4 -14L0 -11L4 -16', '#3C7A44', 3),
      ],
      { scale: radius / 15 },
    ),
  );
}

function drawEgg(index: number): string {
  return drawEllipse(0, -2, 11.5, 15, getCyclicItem(['#D9A06B', '#FFF3DC', '#A9D4CC'], index));
}

function drawLettuce(index: number): string {
  return drawGroup([
    drawCircle(0, 0, 21, getCyclicItem(['#5FA85B', '#86C166'], index)),
    drawLine('M0 16V-12M0 8L-11 -3M0 4L10 -6', '#D3EDB4', 2.5),
  ]);
}

function drawCorn(): string {
  return drawGroup([
    drawEllipse(0, -34, 11, 38, '#F7CF4D'),
    drawLine('M-4 -62V-20M4 -62V-20', '#E3AE2B', 2),
    drawShape('M0 4Q-20 -4 -15 -48Q-4 -32 0 -16Q4 -32 15 -48Q20 -4 0 4', LEAF_COLOR),
  ]);
}

function drawCarrot(): string {
  return drawGroup([
    drawLine('M0 -40V-72M0 -40L-9 -66M0 -40L9 -66', LEAF_COLOR, 5),
    drawShape('M-10 -38Q0 -50 10 -38L4 14H-4Z', '#F08A32'),
    drawLine('M-7 -28H0M1 -16H6', '#D06C1C', 2),
  ]);
}

function drawPumpkin(): string {
  return drawGroup([
    drawLine('M0 -48Q0 -58 7 -60', '#5B7A3A', 6),
    drawEllipse(0, -25, 33, 25, '#E4761F'),
    drawEllipse(0, -25, 21, 25, '#F28D30'),
    drawEllipse(0, -25, 8, 25, '#F8A348'),
  ]);
}

function drawBouquet(colors: string[]): string {
  const flowers = [-26, 26, -12, 13, 0].map((angle, index) => {
    const y = index === 4 ? -72 : -92 - index * 9;
    const petals = [0, 45, 90, 135].map((petalAngle) =>
      drawGroup([drawEllipse(0, 0, 21, 7, getCyclicItem(colors, index))], { y, angle: petalAngle }),
    );
    const stem = drawLine(`M0 0V${y}`, LEAF_COLOR, 4);
    return drawGroup([stem, ...petals, drawCircle(0, y, 8, '#6B4423')], { y: -10, angle });
  });
  const bucket = drawShape('M-32 -54H32L25 0H-25Z', '#8FA6AE');
  return drawGroup([...flowers, bucket, drawRect(-35, -58, 70, 9, '#B4C6CC', 4)]);
}

function drawJar(color: string, lidColor: string): string {
  return drawGroup([
    drawRect(-19, -42, 38, 42, color, 9),
    drawRect(-16, -50, 32, 10, lidColor, 3),
    drawRect(-12, -30, 24, 18, LABEL_COLOR, 3),
    drawCircle(0, -21, 4, color),
  ]);
}

function drawSyrupBottle(index: number): string {
  const color = getCyclicItem(['#C9761F', '#8F4716', '#E09A35'], index);
  return drawGroup([
    drawRect(-7, -92, 14, 36, color),
    drawRect(-19, -68, 38, 68, color, 12),
    drawRect(-9, -100, 18, 11, '#3B2A20', 3),
    drawRect(-14, -48, 28, 32, LABEL_COLOR, 4),
    drawShape('M0 -44L4 -36L10 -38L7 -28L1 -26V-20H-1V-26L-7 -28L-10 -38L-4 -36Z', '#D2452F'),
  ]);
}

function drawLoaf(): string {
  return drawGroup([
    drawShape('M-32 -6Q-34 -40 0 -40Q34 -40 32 -6Q32 0 24 0H-24Q-32 0 -32 -6', '#CB8A45'),
    drawLine('M-18 -20L-11 -30M-4 -20L3 -31M10 -19L17 -28', '#F6DDB0', 4),
  ]);
}

function drawPie(): string {
  return drawGroup([
    drawShape('M-30 -16Q0 -52 30 -16Z', '#E5AC5E'),
    drawLine('M-12 -22L-9 -27M0 -23V-29M12 -22L9 -27', '#A5323F', 3),
    drawShape('M-31 -14H31L25 0H-25Z', '#A9B8BE'),
    drawRect(-33, -19, 66, 7, '#CB8A45', 4),
  ]);
}

function drawCheese(): string {
  return drawGroup([
    drawRect(-31, -34, 62, 34, '#E9B548', 9),
    drawRect(2, -32, 22, 30, '#FBE7A6', 2),
    drawCircle(-14, -17, 9, LABEL_COLOR),
  ]);
}

function drawLog(): string {
  return drawGroup([
    drawCircle(0, -17, 17, '#6F4A2D'),
    drawCircle(0, -17, 13, '#EBCB9B'),
    drawCircle(0, -17, 6, '#D2A76C'),
  ]);
}

function drawPyramid(count: number, spacing: number, rise: number, drawItem: () => string): string {
  const rows = Array.from({ length: count }, (_, level) =>
    drawRow({ count: count - level, spacing, y: -level * rise }, drawItem),
  );
  return drawGroup(rows.reverse());
}

function drawWreath(): string {
  const branches = Array.from({ length: 12 }, (_, index) =>
    drawGroup(
      [
        drawEllipse(0, -39, 20, 14, getCyclicItem(['#2F7251', '#3F8A5E'], index)),
        drawCircle(-8, -42 + (index % 2) * 7, 3.5, '#E0523F'),
      ],
      { y: -53, angle: index * 30 },
    ),
  );
  return drawGroup([...branches, drawShape('M0 -16L-22 -28V-2L22 -28V-2Z', '#D2352F')]);
}

/** Each display is about 130 units wide and stands on the origin. */
export const DISPLAYS = {
  apples: drawFruit(['#C9382F', '#A8C64E', '#DD5240'], 15),
  blueberries: drawFruit(['#4B5CA8', '#36427F'], 8.5),
  bread: drawPyramid(2, 66, 34, drawLoaf),
  carrots: drawCrate([drawRow({ count: 5, spacing: 23, y: -36 }, drawCarrot)]),
  cheese: drawPyramid(2, 66, 35, drawCheese),
  corn: drawCrate([drawRow({ count: 4, spacing: 29, y: -38 }, drawCorn)]),
  eggs: drawPile(5, 24, drawEgg),
  firewood: drawPyramid(4, 34, 29, drawLog),
  flowers: drawBouquet(['#EF7F9C', '#B58BDB', '#F5A54A']),
  greens: drawPile(3, 40, drawLettuce),
  honey: drawPyramid(2, 43, 50, () => drawJar('#F2AE2E', '#7A5230')),
  jam: drawPyramid(2, 43, 50, () => drawJar('#A52F4F', '#E0C068')),
  pies: drawPyramid(2, 67, 29, drawPie),
  potatoes: drawPile(4, 29, (index) =>
    drawEllipse(0, 0, 16, 13, getCyclicItem(['#B98A55', '#A3624F'], index)),
  ),
  pumpkins: drawPyramid(2, 66, 42, drawPumpkin),
  strawberries: drawFruit(['#E23B4B', '#C72B3F'], 10),
  sunflowers: drawBouquet(['#F7C531', '#F2A922']),
  syrup: drawRow({ count: 3, spacing: 43 }, drawSyrupBottle),
  tomatoes: drawFruit(['#E2503C', '#F0B43F', '#CF3F30'], 15),
  wreath: drawWreath(),
};

export type DisplayName = keyof typeof DISPLAYS;
