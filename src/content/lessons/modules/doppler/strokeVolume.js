import { createQuiz } from '../../createQuiz';

export const STROKE_VOLUME_LESSON = {
  id: 'stroke-volume',
  title: 'LVOT VTI and stroke volume',
  summary: 'Turn a trace and a diameter into millilitres.',
  thumbnail: { illustrationId: 'stroke-volume' },
  sourceIds: ['ase-2002-doppler', 'eacvi-ase-2017-aortic-stenosis'],
  steps: [
    {
      id: 'cylinder',
      kind: 'media',
      title: 'Each beat is a cylinder of blood',
      picture: { illustrationId: 'stroke-volume' },
      paragraphs: [
        'The area inside a Doppler trace is velocity multiplied by time, which is a distance. This **velocity–time integral (VTI)** is how far the blood travels in one beat.',
        'Multiply it by the area of the outflow tract and you have the volume of that cylinder: the **stroke volume**.',
      ],
    },
    {
      id: 'gate',
      kind: 'media',
      title: 'Place the gate',
      picture: { mediaId: 'pw-lvot' },
      paragraphs: [
        'In the 5-chamber view, put the PW gate in the middle of the LVOT, about **5 mm** on the ventricular side of the valve.',
        'A good trace has a thin, bright outline and a **dark centre**, because all the blood in the gate is moving at one speed. Trace the outer edge of the bright line, and ignore the fuzz beyond it.',
      ],
      referenceIds: ['lvot-velocity-time-integral'],
    },
    createQuiz({
      id: 'filled-in',
      title: 'Where is the gate?',
      paragraphs: [
        'As you move the gate, the trace becomes faster, and its dark centre fills in.',
      ],
      answer: {
        text: 'Too close to the valve',
        explanation:
          'Blood accelerates and spreads in speed as it enters the valve. Come back until the outline is thin again.',
      },
      distractors: [
        {
          text: 'Too far into the ventricle',
          explanation:
            'There the trace becomes slower and fainter, and the VTI too small.',
        },
        {
          text: 'Exactly where it should be',
          explanation:
            'Faster is better for CW, but this trace must come from the level at which you measured the diameter.',
        },
      ],
    }),
    {
      id: 'trace-lvot',
      kind: 'measurementTask',
      title: 'Trace the LVOT VTI',
      paragraphs: [
        'Choose PW and put the gate in the outflow tract, just above the aortic valve on the screen. Freeze, and trace one systolic envelope from baseline to baseline.',
      ],
      measurementId: 'lvotVti',
      targetViewId: 'apical-5-chamber',
    },
    {
      id: 'volume',
      kind: 'text',
      title: 'Stroke volume',
      paragraphs: [
        'The diameter comes from PLAX, where the beam meets the walls square on. The VTI comes from the apex, where it runs along the flow.',
      ],
      example: {
        calculatorId: 'stroke-volume',
        values: { lvotDiameter: 2.1, lvotVti: 20 },
      },
      referenceIds: ['stroke-volume', 'stroke-volume-index'],
    },
    {
      id: 'output',
      kind: 'text',
      title: 'Cardiac output',
      paragraphs: [
        'Multiply by the heart rate **at the time of the trace**. With significant aortic regurgitation the result includes blood that will leak back.',
      ],
      example: {
        calculatorId: 'cardiac-output',
        values: { lvotDiameter: 2.1, lvotVti: 20, heartRate: 70 },
      },
      referenceIds: ['cardiac-output'],
    },
    createQuiz({
      id: 'follow-up',
      title: 'What should you measure again?',
      paragraphs: [
        'You want to know whether a fluid bolus has raised this patient’s stroke volume.',
      ],
      answer: {
        text: 'The VTI alone',
        explanation:
          'The tract does not change size, so any change in VTI is the change in stroke volume.',
      },
      distractors: [
        {
          text: 'The diameter alone',
          explanation:
            'The LVOT is a fibrous and muscular ring that hardly alters with filling.',
        },
        {
          text: 'Both of them',
          explanation:
            'Measuring the diameter again only adds its error, squared, to the comparison.',
        },
      ],
    }),
  ],
};
