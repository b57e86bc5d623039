/** The largest rectangle of `aspectRatio` that fits in the container, centred. */
export function getLetterboxedFrame(container, aspectRatio) {
  const width = Math.min(container.width, container.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
  };
}

/** Converts a label's `x` and `y` from fractions of the media frame to points in the container. */
export const positionLabelInFrame = (label, frame) => ({
  ...label,
  x: frame.x + label.x * frame.width,
  y: frame.y + label.y * frame.height,
});
