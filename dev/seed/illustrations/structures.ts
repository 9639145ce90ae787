import { getCyclicItem } from '../cyclicItem';
import { type DisplayName, DISPLAYS } from './displays';
import { drawCircle, drawEllipse, drawGroup, drawLine, drawRect, drawRow, drawShape } from './svg';

const PAINT_COLORS = ['#007E7E', '#C94F3F', '#E3A12F', '#3F6FA8', '#5B8F4E', '#8A5A9E', '#D9738A'];
const WOOD_COLOR = '#B98B5E';
const DARK_WOOD_COLOR = '#8A6240';
const COUNTER_Y = -150;

function drawPosts(): string {
  return drawRow({ count: 2, spacing: 470 }, () => drawRect(-9, -400, 18, 300, DARK_WOOD_COLOR));
}

function drawAwning(color: string): string {
  return drawRow({ count: 7, spacing: 78, y: -470 }, (index) =>
    drawShape('M-39.5 0H39.5V85A39.5 39.5 0 0 1 -39.5 85Z', index % 2 === 0 ? color : '#FFFFFF'),
  );
}

function drawCounter(color: string, height: number): string {
  return drawGroup([
    drawRect(-245, COUNTER_Y, 490, height, color, 8),
    drawLine('M-243 -96H243M-243 -54H243', '#00000018', 4),
    drawRect(-262, COUNTER_Y, 524, 18, DARK_WOOD_COLOR, 6),
  ]);
}

function drawWheel(): string {
  return drawGroup([
    drawCircle(0, 0, 54, '#5E4129'),
    drawCircle(0, 0, 43, '#EBD6B3'),
    drawLine('M-44 0H44M0 -44V44M-31 -31L31 31M31 -31L-31 31', '#5E4129', 5),
    drawCircle(0, 0, 10, '#5E4129'),
  ]);
}

function drawStall(color: string): string {
  return drawGroup([drawPosts(), drawAwning(color), drawCounter(WOOD_COLOR, 150)]);
}

function drawCart(color: string): string {
  const fringe = drawRow({ count: 12, spacing: 45, y: -380 }, () =>
    drawCircle(0, 0, 22, '#FFFFFF'),
  );
  return drawGroup([
    drawPosts(),
    fringe,
    drawShape('M-274 -378Q-250 -475 0 -475T274 -378Z', color),
    drawCounter(color, 110),
    drawRow({ count: 2, spacing: 310, y: -52 }, drawWheel),
  ]);
}

function drawShed(color: string): string {
  const lights = drawRow({ count: 9, spacing: 50, y: -316 }, () => drawCircle(0, 0, 7, '#FFE39A'));
  return drawGroup([
    drawShape('M-255 0V-355L0 -470L255 -355V0Z', color),
    drawLine('M-285 -345L0 -474L285 -345', '#FFFFFF', 24),
    drawCircle(0, -395, 24, '#FFF3D1'),
    drawRect(-228, -332, 456, 190, '#4E3A2C', 6),
    lights,
    drawCounter(color, 150),
  ]);
}

/** Draws a stand on the origin with three displays. `variant` selects its structure and color. */
export function drawStand(displayNames: DisplayName[], variant: number): string {
  const drawStructure = getCyclicItem([drawStall, drawCart, drawShed, drawStall], variant);
  return drawGroup([
    drawEllipse(0, 0, 310, 20, '#00000016'),
    drawStructure(getCyclicItem(PAINT_COLORS, variant)),
    drawRow(
      { count: 3, spacing: 148, y: COUNTER_Y },
      (index) => DISPLAYS[getCyclicItem(displayNames, index)],
    ),
  ]);
}
