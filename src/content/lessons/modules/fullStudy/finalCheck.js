import { createQuiz } from '../../createQuiz';

export const FINAL_CHECK_LESSON = {
  id: 'final-check',
  title: 'Final check',
  summary: 'Find the views with no meter, hints or labels.',
  thumbnail: { mediaId: 'probe-position-apical-4-chamber' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'briefing',
      kind: 'media',
      title: 'On your own now',
      picture: { illustrationId: 'clock-face' },
      paragraphs: [
        'A real scanner has no match meter. In this check you are asked for one view at a time, from an awkward start, with the meter, hints and labels hidden.',
        'For each: **window, marker, aim**, then refine by the image. Press Done when you would record it. A debrief shows your time and how far off you were. First, three questions to warm up.',
      ],
    },
    createQuiz({
      id: 'warm-up-one',
      title: 'Which view is this?',
      picture: { mediaId: 'rv-inflow-still' },
      answer: {
        text: 'RV inflow',
        explanation:
          'Two chambers and one valve, with no left ventricle or aorta anywhere.',
      },
      distractors: [
        {
          text: 'Apical 2-chamber',
          explanation:
            'That also has two chambers, but the ventricle is thick-walled and stands upright under the probe.',
        },
        {
          text: 'RV outflow',
          explanation:
            'There the valve leads into an artery that runs down the right of the screen.',
        },
        {
          text: 'PLAX',
          explanation:
            'PLAX has the RV on top, but also a septum, the LV and the aortic root.',
        },
      ],
    }),
    createQuiz({
      id: 'warm-up-two',
      title: 'And which view is this one?',
      picture: { mediaId: 'apical-3-chamber-still' },
      answer: {
        text: 'Apical 3-chamber',
        explanation:
          'The apex is at the top, and the aorta leaves on screen right with no right atrium in view.',
      },
      distractors: [
        {
          text: 'Apical 5-chamber',
          explanation:
            'There the aorta opens in the middle, with the right heart on screen left.',
        },
        {
          text: 'Parasternal long axis',
          explanation:
            'It has the same structures, but lying across the screen and without the apex.',
        },
        {
          text: 'Subcostal 4-chamber',
          explanation: 'That has liver at the top and no aortic valve.',
        },
      ],
    }),
    createQuiz({
      id: 'warm-up-three',
      title: 'Where was the probe for this?',
      picture: { mediaId: 'subcostal-4-chamber-still' },
      answer: {
        text: 'Below the sternum',
        explanation:
          'Liver lies between the probe and the heart, and the apex points to screen right.',
      },
      distractors: [
        {
          text: 'Over the apex beat',
          explanation:
            'From the apex the four chambers stand upright, with no liver above them.',
        },
        {
          text: 'Beside the sternum',
          explanation:
            'No parasternal view passes through the liver before it reaches the heart.',
        },
      ],
    }),
    {
      id: 'parasternal-round',
      kind: 'finalCheck',
      title: 'Parasternal views, unaided',
      paragraphs: [
        'Four views from the left sternal edge. When you are lost, go back to PLAX and set out again from there.',
      ],
      requiredMatch: 70,
      rounds: [
        {
          targetViewId: 'plax',
          start: { poseOffset: { x: 20, y: -15, rotationDeg: 60 } },
        },
        {
          targetViewId: 'psax-papillary',
          start: { viewId: 'rv-inflow', poseOffset: { x: 8, y: 8 } },
        },
        { targetViewId: 'psax-aortic', start: { viewId: 'psax-apical' } },
        {
          targetViewId: 'rv-inflow',
          start: { viewId: 'rv-outflow', poseOffset: { x: 6, y: -8 } },
        },
      ],
    },
    {
      id: 'apical-round',
      kind: 'finalCheck',
      title: 'Apical views, unaided',
      paragraphs: [
        'Three views from the apex. Check each time that the ventricle is as long as you can make it.',
      ],
      requiredMatch: 70,
      rounds: [
        { targetViewId: 'apical-4-chamber', start: { viewId: 'plax' } },
        {
          targetViewId: 'apical-2-chamber',
          start: { viewId: 'apical-5-chamber', poseOffset: { x: -10, y: 12 } },
        },
        {
          targetViewId: 'apical-3-chamber',
          start: { viewId: 'apical-4-chamber', poseOffset: { tiltDeg: 15 } },
        },
      ],
    },
    {
      id: 'last-round',
      kind: 'finalCheck',
      title: 'The last two windows, unaided',
      paragraphs: [
        'Three views with the patient on their back. Prove the vein by its landmarks before you press Done.',
      ],
      requiredMatch: 70,
      rounds: [
        {
          targetViewId: 'subcostal-4-chamber',
          start: { viewId: 'apical-2-chamber' },
        },
        {
          targetViewId: 'subcostal-ivc',
          start: { viewId: 'abdominal-aorta', poseOffset: { rotationDeg: 70 } },
        },
        { targetViewId: 'suprasternal', start: { viewId: 'psax-mitral' } },
      ],
    },
  ],
};
