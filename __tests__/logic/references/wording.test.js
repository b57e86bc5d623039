import {
  getAttribution,
  getReference,
  getReferenceSummary,
} from '../../../src/content/references';
import { convertTextUnits } from '../../../src/content/references/displayUnits';

describe('range text', () => {
  test.each([
    ['lv-end-diastolic-diameter', 'Men 4.2–5.8 cm · Women 3.8–5.2 cm'],
    ['tapse', '> 17 mm'],
    ['ivc-diameter', '≤ 2.1 cm'],
    ['ivc-collapse', '≥ 50%'],
    ['aortic-peak-velocity', '< 2.0 m/s'],
    ['wall-motion-score-index', '1.0'],
    ['abdominal-aorta-diameter', 'Threshold ≥ 3.0 cm'],
    ['stroke-volume-index', 'Threshold < 35 mL/m²'],
    ['lv-global-longitudinal-strain', '< −18% (more negative)'],
    ['rv-free-wall-strain', '< −20% (more negative)'],
    ['la-reservoir-strain', '> 30%'],
    [
      'septal-e-prime',
      'Any age > 6 cm/s · 20–39 years ≥ 7 cm/s · 40–65 years ≥ 6 cm/s · Over 65 years ≥ 6 cm/s',
    ],
  ])('%s reads "%s" in metric units', (referenceId, expectedText) => {
    expect(getReferenceSummary(getReference(referenceId), 'metric')).toBe(
      expectedText,
    );
  });

  test.each([
    ['lv-end-diastolic-diameter', 'Men 42–58 mm · Women 38–52 mm'],
    ['aortic-sinus-diameter-index', '≤ 22 mm/m²'],
    ['lvot-peak-velocity', '70–110 cm/s'],
    ['abdominal-aorta-diameter', 'Threshold ≥ 30 mm'],
    ['lvot-velocity-time-integral', '18–22 cm'],
    ['la-volume-index', '16–34 mL/m²'],
  ])('%s reads "%s" in alternative units', (referenceId, expectedText) => {
    expect(getReferenceSummary(getReference(referenceId), 'alternative')).toBe(
      expectedText,
    );
  });
});

test.each([
  ['tapse', 'ASE 2025'],
  ['epss', 'McKaigney 2014'],
  ['aortic-annulus-diameter', 'Derived from ASE/EACVI 2015'],
  ['lvot-velocity-time-integral', 'Teaching convention'],
])('%s is attributed to "%s"', (referenceId, expectedText) => {
  expect(getAttribution(getReference(referenceId))).toBe(expectedText);
});

describe('quantities in sentences', () => {
  test.each([
    ['In 2005 it was 4.2–5.9 cm for men.', 'In 2005 it was 42–59 mm for men.'],
    ['The mean is 1.7 ± 0.2 cm/m².', 'The mean is 17 ± 2 mm/m².'],
    ['Time it from 1 m/s to 3 m/s.', 'Time it from 100 cm/s to 300 cm/s.'],
    ['Measure 0.5–3 cm from the atrium.', 'Measure 5–30 mm from the atrium.'],
  ])('"%s" becomes "%s" in alternative units', (text, expectedText) => {
    expect(convertTextUnits(text, 'alternative')).toBe(expectedText);
  });

  test('areas and velocities in cm/s are not converted', () => {
    const text = 'Above 18 cm², below 9.5 cm/s or 10 cm²/m.';
    expect(convertTextUnits(text, 'alternative')).toBe(text);
  });

  test('metric text keeps its written precision', () => {
    const text = 'It was 2.0–3.0 cm, or 0.54 m/s.';
    expect(convertTextUnits(text, 'metric')).toBe(text);
  });
});
