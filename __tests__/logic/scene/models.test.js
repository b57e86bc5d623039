import fs from 'node:fs';
import { Mesh, Raycaster, Vector3 } from 'three';
import { MODEL_FILES } from '../../../scripts/labHarness/labFixtures';
import { CASES } from '../../../src/content/cases';
import { VIEWS } from '../../../src/content/views';
import { createCaseGeometry } from '../../../src/simulator/scene/createHeartModel';
import { HEART_OFFSET_RANGE_MM } from '../../../src/simulator/scene/heartAttributes';
import { parseModels } from '../../../src/simulator/scene/parseModels';

const files = Object.values(MODEL_FILES).map(file => fs.readFileSync(file));
let models;

beforeAll(async () => {
  models = await parseModels(files.map(file => new Uint8Array(file).buffer));
});

/** All the blood in the model, as the sum of signed tetrahedra. */
function measureBloodVolumeMl(caseId, contraction) {
  const { index, attributes } = createCaseGeometry(
    models,
    'heartCavities',
    caseId,
  );
  const readVector = (name, vertex) =>
    new Vector3().fromBufferAttribute(attributes[name], vertex);
  const points = Array.from(
    { length: attributes.position.count },
    (_, vertex) =>
      readVector('position', vertex)
        .addScaledVector(
          readVector('diastolicOffset', vertex),
          HEART_OFFSET_RANGE_MM,
        )
        .addScaledVector(
          readVector('systolicOffset', vertex),
          contraction * HEART_OFFSET_RANGE_MM,
        ),
  );
  let volumeMm3 = 0;
  for (let corner = 0; corner < index.count; corner += 3) {
    const [a, b, c] = [0, 1, 2].map(
      offset => points[index.getX(corner + offset)],
    );
    volumeMm3 += a.dot(b.clone().cross(c)) / 6;
  }
  // A cavity's triangles face inwards.
  return -volumeMm3 / 1000;
}

test('the models total less than 1.5 MB', () => {
  expect(Buffer.concat(files).length).toBeLessThan(1_500_000);
});

test.each(VIEWS)(
  "the target of $id lies on the mannequin's skin",
  ({ targetPosition: { x, y, z } }) => {
    const raycaster = new Raycaster(
      new Vector3(x, y, 100),
      new Vector3(0, 0, -1),
    );
    const [hit] = raycaster.intersectObject(new Mesh(models.skin));
    expect(Math.abs(hit.point.z - z)).toBeLessThan(2);
  },
);

test.each(CASES)(
  'the 3D heart of $id holds less blood at end-systole',
  ({ id }) => {
    expect(measureBloodVolumeMl(id, 1)).toBeLessThan(
      measureBloodVolumeMl(id, 0),
    );
  },
);

test.each([
  'dilated-cardiomyopathy',
  'pulmonary-hypertension',
  'abdominal-aortic-aneurysm',
])(
  'the 3D model of %s holds at least 50 mL more than the normal one',
  caseId => {
    expect(
      measureBloodVolumeMl(caseId, 0) - measureBloodVolumeMl('normal', 0),
    ).toBeGreaterThan(50);
  },
);
