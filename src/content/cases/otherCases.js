export const OTHER_CASES = [
  {
    id: 'pulmonary-hypertension',
    name: 'Pulmonary hypertension',
    shortName: 'PH',
    summary: 'A dilated right heart with fast tricuspid regurgitation',
    sex: 'female',
    ageYears: 43,
    heightCm: 165,
    weightKg: 63,
    bloodPressure: { systolicMmHg: 108, diastolicMmHg: 70 },
    timing: {
      heartRateBpm: 80,
      ejectionMs: 265,
      isovolumicRelaxationMs: 85,
      decelerationTimeMs: 200,
      eToARatio: 0.8,
      earlyRelaxationMs: 150,
      earlyRelaxationFraction: 0.52,
    },
    haemodynamics: {
      aorticValveAreaCm2: 2.5,
      tricuspidRegurgitantVolumeMl: 30,
      rightAtrialPressureMmHg: 15,
      rvSystolicPressureMmHg: 79,
      pulmonaryAccelerationMs: 65,
    },
    presentation:
      'A year of worsening breathlessness, with a faint on the stairs. Clear lungs and a raised venous pressure.',
    findings: [
      {
        text: 'The RV and right atrium are dilated.',
        viewId: 'apical-4-chamber',
        mode: '2d',
      },
      {
        text: 'A jet of tricuspid regurgitation enters the right atrium.',
        viewId: 'apical-4-chamber',
        mode: 'colour',
        siteId: 'tricuspid-colour',
      },
      {
        text: 'The jet is faster than 3.4 m/s.',
        viewId: 'apical-4-chamber',
        mode: 'cw',
        siteId: 'tricuspid-regurgitation',
      },
      {
        text: 'TAPSE is reduced.',
        viewId: 'apical-rv-focused',
        mode: 'm-mode',
      },
      {
        text: 'RV outflow peaks early: a short acceleration time.',
        viewId: 'rv-outflow',
        mode: 'pw',
      },
      {
        text: 'The IVC is wide and barely collapses on a sniff.',
        viewId: 'subcostal-ivc',
        mode: '2d',
      },
    ],
    explanation:
      'The tricuspid jet reaches about 4 m/s, a gradient of 64 mmHg. Adding 15 mmHg for the wide, fixed IVC gives an RV systolic pressure near 80 mmHg. With a dilated, weak RV the probability of pulmonary hypertension is high. The diagnosis itself needs catheterisation.',
    clipIds: { 'apical-4-chamber': 'a4c_tricuspid_regurgitation' },
  },
  {
    id: 'pericardial-effusion',
    name: 'Pericardial effusion',
    shortName: 'Effusion',
    summary: 'Fluid around the heart, without tamponade',
    sex: 'female',
    ageYears: 51,
    heightCm: 166,
    weightKg: 64,
    bloodPressure: { systolicMmHg: 116, diastolicMmHg: 74 },
    timing: {
      heartRateBpm: 84,
      ejectionMs: 260,
      isovolumicRelaxationMs: 70,
      decelerationTimeMs: 165,
      eToARatio: 1.15,
      earlyRelaxationMs: 140,
      earlyRelaxationFraction: 0.62,
    },
    haemodynamics: { aorticValveAreaCm2: 2.6, mitralValveAreaCm2: 4 },
    presentation:
      'Sharp chest pain after a viral illness, eased by sitting forward. Quiet heart sounds.',
    findings: [
      {
        text: 'An echo-free space lies behind the LV, in front of the descending aorta.',
        viewId: 'plax',
        mode: '2d',
      },
      {
        text: 'The fluid surrounds the ventricles.',
        viewId: 'psax-papillary',
        mode: '2d',
      },
      {
        text: 'Fluid separates the liver from the RV, which stays open in diastole.',
        viewId: 'subcostal-4-chamber',
        mode: '2d',
      },
      {
        text: 'Mitral inflow hardly varies with breathing.',
        viewId: 'apical-4-chamber',
        mode: 'pw',
      },
    ],
    explanation:
      'The echo-free space surrounds the heart and passes in front of the descending aorta; pleural fluid would pass behind it. Measure it at end-diastole. The right heart does not collapse and mitral inflow is steady, so there is no sign of tamponade.',
    clipIds: {
      plax: 'plax_pericardial_effusion',
      'subcostal-4-chamber': 'subcostal_4c_pericardial_effusion',
    },
  },
  {
    id: 'abdominal-aortic-aneurysm',
    name: 'Abdominal aortic aneurysm',
    shortName: 'AAA',
    summary: 'A dilated aorta below the renal arteries',
    sex: 'male',
    ageYears: 72,
    heightCm: 176,
    weightKg: 78,
    bloodPressure: { systolicMmHg: 142, diastolicMmHg: 84 },
    timing: {
      heartRateBpm: 66,
      isovolumicRelaxationMs: 85,
      decelerationTimeMs: 200,
      eToARatio: 0.95,
      earlyRelaxationMs: 150,
      earlyRelaxationFraction: 0.58,
    },
    haemodynamics: { rvSystolicPressureMmHg: 26 },
    presentation:
      'A lifelong smoker with a dull backache. The heart sounds are normal. Look beyond the chest.',
    findings: [
      {
        text: 'The aorta widens instead of tapering as it runs towards the feet.',
        viewId: 'abdominal-aorta',
        mode: '2d',
      },
      {
        text: 'Flow slows inside the sac.',
        viewId: 'abdominal-aorta',
        mode: 'colour',
      },
      {
        text: 'The heart and aortic root are normal.',
        viewId: 'plax',
        mode: '2d',
      },
    ],
    explanation:
      'An abdominal aorta of 3 cm or more is aneurysmal, and this one is well beyond that. Measure from outer wall to outer wall, at right angles to the vessel. An oblique cut exaggerates the diameter, and an off-centre long axis understates it.',
    clipIds: { 'abdominal-aorta': 'abdominal_aorta_aneurysm' },
  },
];
