export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(shapes: string[], { x = 0, y = 0, scale = 1, angle = 0 } = {}): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shapes.join('')}</g>`;
}

/** Draws `count` items, `spacing` apart and centered on x = 0. */
export function drawRow(
  { count, spacing, y = 0 }: { count: number; spacing: number; y?: number },
  drawItem: (index: number) => string,
): string {
  const items = Array.from({ length: count }, (_, index) =>
    drawGroup([drawItem(index)], { x: (index - (count - 1) / 2) * spacing, y }),
  );
  return drawGroup(items);
}
