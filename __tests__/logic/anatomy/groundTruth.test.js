import { getCaseAnatomy } from '../../../src/simulator/anatomy/caseAnatomy';
import { CASE_PARAMETERS } from '../../../src/simulator/anatomy/caseParameters';
import { getGroundTruth } from '../../../src/simulator/anatomy/groundTruth';

const CASE_IDS = Object.keys(CASE_PARAMETERS);
const PARAMETER_NAMES_BY_LENGTH = {
  septum: 'septalThicknessMm',
  lvot: 'lvotDiameterMm',
  lvLength: 'lvLengthMm',
  tapse: 'tricuspidAnnularExcursionMm',
  ivcMax: 'ivcDiameterMm',
};

// A failure here usually means that caseMeasurements.json needs regenerating.
test.each(CASE_IDS)(
  'the measured lengths of %s are within 2 mm of its parameters',
  caseId => {
    const { lengths } = getGroundTruth(caseId);
    const { parameters } = getCaseAnatomy(caseId);
    for (const [lengthName, parameterName] of Object.entries(
      PARAMETER_NAMES_BY_LENGTH,
    )) {
      expect(
        Math.abs(lengths[lengthName].valueMm - parameters[parameterName]),
      ).toBeLessThanOrEqual(2);
    }
  },
);

test.each(CASE_IDS)(
  'each length of %s is the distance between its end points',
  caseId => {
    for (const { valueMm, endPoints } of Object.values(
      getGroundTruth(caseId).lengths,
    ).filter(Boolean)) {
      const [start, end] = endPoints;
      expect(
        Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z),
      ).toBeCloseTo(valueMm, 0);
    }
  },
);

test('only the effusion case has an effusion', () => {
  expect(
    CASE_IDS.filter(caseId => getGroundTruth(caseId).lengths.effusion),
  ).toEqual(['pericardial-effusion']);
});

test('an unknown case is named in the error', () => {
  expect(() => getGroundTruth('endocarditis')).toThrow('endocarditis');
});
