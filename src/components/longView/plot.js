// The geometry that the long view's charts share. Each period is one column.

export const VALUE_AXIS_WIDTH = 30;
// Room for half of the top and bottom labels.
const VERTICAL_PADDING = 8;

/** `width` includes the value axis. */
export function createColumns(width, columnCount) {
  const plotWidth = width - VALUE_AXIS_WIDTH;
  const columnWidth = plotWidth / columnCount;
  return {
    width,
    plotWidth,
    columnWidth,
    getCenterX: (index) => VALUE_AXIS_WIDTH + (index + 0.5) * columnWidth,
  };
}

/** Returns `getY(value)` for a chart of `height` that shows `min` to `max`. */
export function createValueScale({ min, max }, height) {
  const plotHeight = height - 2 * VERTICAL_PADDING;
  return (value) => VERTICAL_PADDING + ((max - value) / (max - min)) * plotHeight;
}

/** Returns the SVG coordinates 'x y' of each of `values`, and null for a null value. */
export function listPoints(values, columns, getY) {
  return values.map((value, index) =>
    value === null ? null : `${columns.getCenterX(index)} ${getY(value)}`,
  );
}

/** Returns SVG path data that joins `points`, with a gap at each null. */
export function buildLinePath(points) {
  return points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point}` : ''))
    .join('');
}

/** Returns those of `points` that buildLinePath joins to no other. */
export function listIsolatedPoints(points) {
  return points.filter((point, index) => point && !points[index - 1] && !points[index + 1]);
}
