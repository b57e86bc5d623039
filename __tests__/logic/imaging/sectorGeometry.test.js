import fc from 'fast-check';
import {
  convertBodyToImage,
  convertImageToBody,
  convertImageToPolar,
  convertImageToViewport,
  convertPolarToImage,
  convertViewportToImage,
  createSectorLayout,
  isInsideSector,
} from '../../../src/simulator/imaging/sectorGeometry';

const expectPoint = (point, x, y) => {
  expect(point.x).toBeCloseTo(x);
  expect(point.y).toBeCloseTo(y);
};

describe('the sector layout', () => {
  test('fills the height of a wide viewport, less a margin of 2%', () => {
    const layout = createSectorLayout({
      width: 1000,
      height: 250,
      depthMm: 160,
    });
    expectPoint(convertImageToViewport(layout, { x: 0, y: 0 }), 500, 5);
    expectPoint(convertImageToViewport(layout, { x: 0, y: 160 }), 500, 245);
  });

  test('keeps the corners of the sector inside a tall viewport', () => {
    const layout = createSectorLayout({
      width: 300,
      height: 900,
      depthMm: 160,
    });
    const corner = convertPolarToImage({
      angleRad: (42 * Math.PI) / 180,
      rangeMm: 160,
    });
    expect(convertImageToViewport(layout, corner).x).toBeCloseTo(294);
  });

  test('centres the zoom point at a zoom of 2, at twice the scale', () => {
    const zoomCenter = { x: 20, y: 60 };
    const layout = createSectorLayout({
      width: 1000,
      height: 250,
      depthMm: 160,
      zoom: 2,
      zoomCenter,
    });
    expectPoint(convertImageToViewport(layout, zoomCenter), 500, 125);
    expect(layout.pointsPerMm).toBeCloseTo(3);
  });

  test('converts a viewport point to the image and back', () => {
    const coordinate = fc.integer({ min: 50, max: 1200 });
    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        coordinate,
        coordinate,
        fc.integer({ min: 1, max: 4 }),
        (width, height, x, y, zoom) => {
          const layout = createSectorLayout({
            width,
            height,
            depthMm: 140,
            zoom,
            zoomCenter: { x: -10, y: 90 },
          });
          expectPoint(
            convertImageToViewport(
              layout,
              convertViewportToImage(layout, { x, y }),
            ),
            x,
            y,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

test('the beam angle is positive towards the marker', () => {
  expect(convertImageToPolar({ x: 30, y: 40 })).toEqual({
    angleRad: expect.closeTo(0.6435),
    rangeMm: 50,
  });
});

test.each([
  [{ x: 0, y: 159 }, true],
  [{ x: 0, y: 161 }, false],
  [{ x: -85, y: 100 }, true],
  [{ x: -95, y: 100 }, false],
  [{ x: 0, y: -5 }, false],
])('%j inside a sector 160 mm deep is %s', (point, expected) => {
  expect(isInsideSector(point, 160)).toBe(expected);
});

describe('with the probe facing backwards and its marker cranial', () => {
  const frame = {
    origin: { x: 10, y: 20, z: 0 },
    beam: { x: 0, y: 0, z: -1 },
    marker: { x: 0, y: 1, z: 0 },
  };

  test('screen right is cranial and screen down is posterior', () => {
    expect(convertImageToBody(frame, { x: 5, y: 70 })).toEqual({
      x: 10,
      y: 25,
      z: -70,
    });
  });

  test('a point beside the plane keeps its image position and reports its distance', () => {
    expect(convertBodyToImage(frame, { x: 7, y: 25, z: -70 })).toEqual({
      x: 5,
      y: 70,
      elevationMm: 3,
    });
  });
});
