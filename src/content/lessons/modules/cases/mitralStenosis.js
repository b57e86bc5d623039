import { createQuiz } from '../../createQuiz';

export const MITRAL_STENOSIS_LESSON = {
  id: 'mitral-stenosis',
  title: 'Mitral stenosis',
  summary: 'A doming valve and a slow slope.',
  thumbnail: { mediaId: 'case-mitral-stenosis' },
  sourceIds: ['ase-2023-rheumatic', 'eae-ase-2009-stenosis', 'hatle-1979'],
  steps: [
    {
      id: 'hockey-stick',
      kind: 'media',
      title: 'Tethered at the tips',
      picture: {
        mediaId: 'mitral-stenosis-loop',
        clinicalMediaId: 'plax_mitral_stenosis',
      },
      paragraphs: [
        'Rheumatic disease fuses the leaflets along their edges. In diastole the tips are held together while the body of the anterior leaflet bows forward, like a **hockey stick**.',
        'The left atrium is large, because it has to push through that gap. The ventricle beyond is spared.',
      ],
    },
    {
      id: 'orifice',
      kind: 'probeTask',
      title: 'Look at the orifice end on',
      paragraphs: [
        'Turn to the short axis and find the fish mouth. See how little it opens. Tracing this opening, **planimetry**, is the reference method for valve area.',
      ],
      targetViewId: 'psax-mitral',
      caseId: 'mitral-stenosis',
      start: { viewId: 'plax' },
    },
    createQuiz({
      id: 'funnel',
      title: 'At which level do you trace the orifice?',
      answer: {
        text: 'At the very tips of the leaflets',
        explanation:
          'The valve is a funnel, and its narrowest point is the outlet. Sweep from the apex and take the first complete opening.',
      },
      distractors: [
        {
          text: 'At the level of the mitral annulus',
          explanation:
            'That is the wide mouth of the funnel, and would make a tight valve look normal.',
        },
        {
          text: 'Wherever the opening looks largest',
          explanation:
            'Any plane above the tips looks larger. You want the smallest complete orifice.',
        },
      ],
    }),
    {
      id: 'gradient',
      kind: 'media',
      title: 'A jet into the ventricle',
      picture: {
        options: [
          { label: 'Colour', mediaId: 'colour-mitral-stenosis' },
          { label: 'CW', mediaId: 'cw-mitral-stenosis' },
        ],
      },
      paragraphs: [
        'From the apex, colour shows a narrow, fast jet entering the ventricle in diastole. Lay the CW cursor along it.',
        'The velocity stays high until the valve shuts. Tracing the whole envelope gives the **mean gradient**, which is what the patient’s lungs feel.',
      ],
    },
    {
      id: 'half-time',
      kind: 'media',
      title: 'The tighter, the slower',
      picture: { illustrationId: 'pressure-half-time' },
      paragraphs: [
        'Through a normal valve, atrial and ventricular pressures equalise quickly and the E wave falls steeply. Through a tight one the slope is long and shallow.',
        '**Pressure half-time** is how long the gradient takes to halve. By then the velocity has fallen to 71% of its peak.',
      ],
    },
    {
      id: 'measure-half-time',
      kind: 'measurementTask',
      title: 'Measure the pressure half-time',
      paragraphs: [
        'Put the CW cursor through the mitral valve and freeze. Lay the slope along the edge of the E wave, from its peak, and ignore any A wave.',
      ],
      measurementId: 'pressureHalfTime',
      targetViewId: 'apical-4-chamber',
      caseId: 'mitral-stenosis',
    },
    {
      id: 'area',
      kind: 'text',
      title: 'From half-time to area',
      paragraphs: [
        'The valve area is a constant divided by the half-time. The constant was found by experiment in rheumatic valves. Distrust it when something else changes how fast the pressures meet: marked aortic regurgitation, a stiff ventricle, or a valve that has just been ballooned.',
      ],
      example: {
        calculatorId: 'mitral-valve-area-pressure-half-time',
        values: { pressureHalfTime: 200 },
      },
      referenceIds: ['mitral-stenosis'],
    },
    createQuiz({
      id: 'heart-rate',
      title: 'Why has the gradient risen?',
      paragraphs: [
        'Last month the mean gradient was 6 mmHg at 60 beats a minute. Today it is 12 mmHg at 110.',
      ],
      answer: {
        text: 'The filling time is shorter',
        explanation:
          'A fast heart shortens diastole. The same blood has less time to cross, so it must go faster. Always report the heart rate with a mitral gradient.',
      },
      distractors: [
        {
          text: 'The valve has narrowed',
          explanation: 'Rheumatic stenosis progresses over years, not weeks.',
        },
        {
          text: 'The beam is better aligned',
          explanation:
            'Mitral inflow is easy to align from the apex. The heart rate explains the change.',
        },
      ],
    }),
  ],
};
