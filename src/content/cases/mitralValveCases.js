export const MITRAL_VALVE_CASES = [
  {
    id: 'mitral-stenosis',
    name: 'Mitral stenosis',
    shortName: 'MS',
    summary: 'A narrow rheumatic valve and a large atrium',
    sex: 'female',
    ageYears: 46,
    heightCm: 160,
    weightKg: 60,
    bloodPressure: { systolicMmHg: 112, diastolicMmHg: 72 },
    timing: {
      heartRateBpm: 78,
      ejectionMs: 280,
      isovolumicRelaxationMs: 55,
      decelerationTimeMs: 835,
      eToARatio: 1.15,
      earlyRelaxationMs: 260,
      earlyRelaxationFraction: 0.6,
    },
    haemodynamics: {
      aorticValveAreaCm2: 2.5,
      mitralValveAreaCm2: 0.9,
      tricuspidRegurgitantVolumeMl: 8,
      leftAtrialPressureMmHg: 22,
      rvSystolicPressureMmHg: 46,
      pulmonaryAccelerationMs: 95,
      pulmonaryVeinSToDRatio: 0.85,
    },
    presentation:
      'Increasingly breathless. Had a long feverish illness with joint pains as a child. A low diastolic rumble.',
    findings: [
      {
        text: 'The mitral leaflets are thick and restricted, and the left atrium is large.',
        viewId: 'plax',
        mode: '2d',
      },
      {
        text: 'The mitral E–F slope is flat.',
        viewId: 'plax',
        mode: 'm-mode',
        siteId: 'mitral-m-mode',
      },
      {
        text: 'Flow converges on the valve and enters the LV as a narrow jet.',
        viewId: 'apical-4-chamber',
        mode: 'colour',
      },
      {
        text: 'Fast inflow that decays slowly: a long pressure half-time.',
        viewId: 'apical-4-chamber',
        mode: 'cw',
      },
    ],
    explanation:
      'Rheumatic fusion has narrowed the mitral orifice, so the left atrium empties slowly and has dilated. A pressure half-time of 150 ms or more and a valve area of 1.5 cm² or less make the stenosis severe. The pulmonary pressure has risen behind it.',
    clipIds: {
      plax: 'plax_mitral_stenosis',
      'apical-4-chamber': 'a4c_mitral_stenosis',
    },
  },
  {
    id: 'mitral-regurgitation',
    name: 'Mitral regurgitation',
    shortName: 'MR',
    summary: 'A severe leak into a large atrium',
    sex: 'male',
    ageYears: 59,
    heightCm: 178,
    weightKg: 78,
    bloodPressure: { systolicMmHg: 122, diastolicMmHg: 74 },
    timing: {
      heartRateBpm: 72,
      ejectionMs: 270,
      isovolumicRelaxationMs: 55,
      decelerationTimeMs: 170,
      eToARatio: 2,
      earlyRelaxationMs: 150,
      earlyRelaxationFraction: 0.68,
    },
    haemodynamics: {
      mitralValveAreaCm2: 4.9,
      mitralRegurgitantFraction: 0.53,
      tricuspidRegurgitantVolumeMl: 5,
      leftAtrialPressureMmHg: 20,
      rvSystolicPressureMmHg: 42,
      pulmonaryAccelerationMs: 105,
      pulmonaryVeinSToDRatio: -0.15,
    },
    presentation:
      'Tired and breathless on exertion. A pansystolic murmur at the apex spreads to the axilla.',
    findings: [
      {
        text: 'A large systolic jet enters the left atrium, with flow convergence on the LV side.',
        viewId: 'apical-4-chamber',
        mode: 'colour',
      },
      {
        text: 'The left atrium and LV are dilated, and the LV is vigorous.',
        viewId: 'plax',
        mode: '2d',
      },
      {
        text: 'A dense signal below the baseline lasts the whole of systole.',
        viewId: 'apical-4-chamber',
        mode: 'cw',
        siteId: 'mitral-regurgitation',
      },
      {
        text: 'The E wave is taller than 1.2 m/s.',
        viewId: 'apical-4-chamber',
        mode: 'pw',
      },
    ],
    explanation:
      'The posterior leaflet prolapses, so about half of each stroke volume goes back into the left atrium and returns as a tall E wave. In life this jet would lean forwards, away from that leaflet; here it is drawn straight. The wide jet, large convergence zone and dilated left heart point to severe regurgitation. The ejection fraction flatters the ventricle, because it empties into a low-pressure chamber.',
    clipIds: { plax: 'plax_flail_mitral_valve' },
  },
];
