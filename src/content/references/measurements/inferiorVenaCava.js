export const INFERIOR_VENA_CAVA = [
  {
    id: 'ivc-diameter',
    name: 'IVC diameter',
    aliases: ['inferior vena cava'],
    unit: 'cm',
    ranges: [{ normal: '(-∞, 2.1]' }],
    method:
      'In the subcostal long axis at end-expiration, measure the IVC at right angles to its walls, 0.5–3 cm from the right atrium.',
    limits:
      'The IVC is often wider in athletes and in ventilated patients, without a raised right atrial pressure.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['right-atrial-pressure-ivc'],
  },
  {
    id: 'ivc-collapse',
    name: 'IVC collapse with a sniff',
    aliases: ['collapsibility index', 'caval index'],
    unit: '%',
    ranges: [{ normal: '[50, ∞)' }],
    method:
      'Measure the IVC at end-expiration and again during a sniff. Divide the fall in diameter by the expiratory diameter.',
    limits: 'The limit applies only to people who are breathing spontaneously.',
    superseded: 'In 2010 the collapse had to be more than 50%.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['right-atrial-pressure-ivc'],
  },
  {
    id: 'right-atrial-pressure',
    name: 'Right atrial pressure',
    aliases: ['RAP', 'CVP'],
    unit: 'mmHg',
    ranges: [{ normal: '[0, 5]' }],
    method:
      'Estimate the pressure from the diameter of the IVC and its collapse with a sniff. It is reported as 3, 8 or 15 mmHg.',
    limits:
      'The estimate is least accurate in the middle category, where diameter and collapse disagree.',
    sourceIds: ['ase-2025-right-heart'],
    calculatorIds: ['right-atrial-pressure-ivc'],
  },
  {
    id: 'hepatic-vein-systolic-fraction',
    name: 'Hepatic vein systolic filling fraction',
    aliases: ['hepatic vein Doppler'],
    unit: '%',
    ranges: [{ normal: '[55, ∞)' }],
    method:
      'On a PW trace from a hepatic vein, divide the systolic velocity by the sum of the systolic and diastolic velocities.',
    limits:
      'It is not valid in atrial fibrillation or with significant TR, because both blunt systolic flow.',
    sourceIds: ['ase-2010-right-heart', 'ase-2025-right-heart'],
  },
];
