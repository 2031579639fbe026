/** Returns SVG path data for a smooth line along points; one point makes a dot. */
export function getPathData(points) {
  'worklet';
  const curves = points.map(({x, y}, index) => {
    const nextPoint = points[index + 1] ?? {x, y};
    return `Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}`;
  });
  // The short last segment keeps a dot from being dropped as a zero-length path.
  return points.length === 0
    ? ''
    : `M${points[0].x} ${points[0].y}${curves.join('')}h0.1`;
}
