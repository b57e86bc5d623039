export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 17;
const LABEL_PADDING = 4;
// SVG text cannot be measured synchronously, so widths are estimated from Inter SemiBold's averages.
const CAPITAL_WIDTH = 8.2;
const OTHER_CHARACTER_WIDTH = 6.2;

/** The rectangle, in points, of a label whose centre is at `x`, `y`. */
export function getLabelBounds({ text, x, y }) {
  const capitalCount = text.replace(/[^A-Z]/g, '').length;
  const width =
    capitalCount * CAPITAL_WIDTH +
    (text.length - capitalCount) * OTHER_CHARACTER_WIDTH +
    2 * LABEL_PADDING;
  return {
    x: x - width / 2,
    y: y - LABEL_HEIGHT / 2,
    width,
    height: LABEL_HEIGHT,
  };
}

/** Whether two rectangles are less than `gap` points apart. */
export const areBoundsOverlapping = (first, second, gap = 0) =>
  first.x < second.x + second.width + gap &&
  second.x < first.x + first.width + gap &&
  first.y < second.y + second.height + gap &&
  second.y < first.y + first.height + gap;

/** Of two labels that overlap, keeps the shorter (chambers and valves have two letters), or else the first. */
export function removeOverlappingLabels(labels) {
  const keptLabels = [];
  const shortestFirst = [...labels].sort(
    (first, second) => first.text.length - second.text.length,
  );
  shortestFirst.forEach(label => {
    const bounds = getLabelBounds(label);
    const isOverlapping = keptLabels.some(keptLabel =>
      areBoundsOverlapping(bounds, getLabelBounds(keptLabel)),
    );
    if (!isOverlapping) {
      keptLabels.push(label);
    }
  });
  return keptLabels;
}
