import { createQuiz } from '../../createQuiz';

export const PERICARDIAL_EFFUSION_LESSON = {
  id: 'pericardial-effusion',
  title: 'Pericardial effusion',
  summary: 'Find the fluid, then ask whether it is compressing.',
  thumbnail: { mediaId: 'case-pericardial-effusion' },
  sourceIds: ['ase-2013-pericardial'],
  steps: [
    {
      id: 'fluid',
      kind: 'media',
      title: 'A black space around the heart',
      picture: {
        mediaId: 'pericardial-effusion-loop',
        clinicalMediaId: 'plax_pericardial_effusion',
      },
      paragraphs: [
        'Fluid separates the wall from the bright pericardium. It collects first **behind** the left ventricle, and surrounds the heart as it grows.',
        'Measure the gap at **end-diastole**, and say where. A speckled space only in front of the RV is usually fat.',
      ],
      referenceIds: ['pericardial-effusion'],
    },
    {
      id: 'landmark',
      kind: 'media',
      title: 'Pericardial or pleural?',
      picture: { illustrationId: 'effusion-landmark' },
      paragraphs: [
        'Find the **descending aorta** in PLAX, with plenty of depth.',
        'Pericardial fluid tapers **in front of** it, between the aorta and the heart. A left pleural effusion passes **behind** it, and may have collapsed lung floating within.',
      ],
    },
    createQuiz({
      id: 'which-fluid',
      title: 'Where is this fluid?',
      paragraphs: [
        'A black space lies behind the LV. It continues deep to the descending aorta, which stays pressed against the left atrium.',
      ],
      answer: {
        text: 'In the left pleural space',
        explanation:
          'Pericardial fluid would push in between the aorta and the heart. This has gone behind.',
      },
      distractors: [
        {
          text: 'In the pericardial sac',
          explanation:
            'The pericardium passes in front of the descending aorta, so its fluid cannot get behind it.',
        },
        {
          text: 'In the coronary sinus',
          explanation:
            'A dilated sinus is a small circle in the groove between atrium and ventricle.',
        },
      ],
    }),
    {
      id: 'subcostal',
      kind: 'probeTask',
      title: 'See it from below',
      paragraphs: [
        'Confirm the fluid from a second window. Look for it between the liver and the right heart, and watch whether the RV wall keeps its shape in diastole.',
      ],
      targetViewId: 'subcostal-4-chamber',
      caseId: 'pericardial-effusion',
      start: { viewId: 'plax' },
    },
    {
      id: 'tamponade',
      kind: 'media',
      title: 'Tamponade is about pressure',
      picture: {
        mediaId: 'pericardial-effusion-subcostal-loop',
        clinicalMediaId: 'subcostal_4c_pericardial_effusion',
      },
      paragraphs: [
        'A small, fast bleed can kill while a slow litre is tolerated. Look for signs that the fluid is winning:',
        '- The **right atrium** buckles for more than a third of the cycle.',
        '- The **right ventricle** collapses in early diastole.',
        '- The **IVC** is full and fixed.',
        'Any of these, or an unwell patient, needs senior help **at once**.',
      ],
      referenceIds: ['tamponade-signs'],
    },
    {
      id: 'variation',
      kind: 'text',
      title: 'The ventricles compete for room',
      paragraphs: [
        'In a tight sac, breathing in fills the right heart at the expense of the left. Record mitral inflow at a slow sweep, and compare E on the first beat of inspiration with the first of expiration. The rule holds only for a patient who is breathing unaided.',
      ],
      example: {
        calculatorId: 'inflow-respiratory-variation',
        values: { expiratoryVelocity: 80, inspiratoryVelocity: 52 },
      },
      referenceIds: ['mitral-respiratory-variation'],
    },
    createQuiz({
      id: 'against',
      title: 'Which finding makes tamponade unlikely?',
      answer: {
        text: 'A small IVC that collapses well',
        explanation:
          'Tamponade nearly always raises venous pressure. The exception is a very dehydrated patient, so the diagnosis remains a clinical one.',
      },
      distractors: [
        {
          text: 'An effusion only 12 mm deep',
          explanation:
            'Speed matters more than size. The sac has no time to stretch around a sudden bleed.',
        },
        {
          text: 'A vigorous left ventricle',
          explanation:
            'An underfilled ventricle driven by adrenaline often looks vigorous.',
        },
      ],
    }),
  ],
};
