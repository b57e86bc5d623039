import { Canvas } from '@react-three/fiber';

// Chromium's software compositor culls a WebGL layer behind opaque views as if it were upside down,
// which cuts a hole in the image. This transform moves nothing, but exempts the layer from culling.
const CANVAS_STYLE = { transform: 'perspective(1px)' };

export function PreviewCanvas(canvasProps) {
  return <Canvas style={CANVAS_STYLE} {...canvasProps} />;
}
