import { createQuiz } from '../../createQuiz';
import { FAULTS } from '../../faults';

export const RIBS_AND_LUNG_LESSON = {
  id: 'ribs-and-lung',
  title: 'Ribs and lung',
  summary: 'Two obstacles, two different cures.',
  thumbnail: { mediaId: 'fault-rib-shadow' },
  sourceIds: ['ase-2019-comprehensive-tte'],
  steps: [
    {
      id: 'rib',
      kind: 'media',
      title: 'A rib casts a black shadow',
      picture: {
        options: [
          { label: 'On a rib', mediaId: 'fault-rib-shadow' },
          { label: 'Clear', mediaId: 'apical-2-chamber-still' },
        ],
      },
      paragraphs: [
        'Bone lets almost no sound through. Behind it lies a **dark wedge** that starts at the top of the sector and stays put while the heart beats.',
        'In this 2-chamber view it has swallowed the right of the sector, and the anterior wall with it. The rest is fine, so you are close. Slide a centimetre or two **across** the rib, into the space.',
      ],
    },
    {
      id: 'off-the-rib',
      kind: 'probeTask',
      title: 'Slide off the rib',
      paragraphs: [
        'Leave the rotation and tilt alone. Slide a little towards the head or the feet, and keep going whichever way makes the shadow shrink.',
      ],
      targetViewId: 'apical-2-chamber',
      start: FAULTS.ribShadow,
    },
    {
      id: 'lung',
      kind: 'media',
      title: 'Lung draws a grey curtain',
      picture: {
        options: [
          { label: 'On lung', mediaId: 'fault-lung' },
          { label: 'Clear', mediaId: 'plax-still' },
        ],
      },
      paragraphs: [
        'Air reflects the whole beam. You see a bright line at the pleura, then **grey haze** with no anatomy in it, often crossed by evenly spaced copies of that line.',
        'The giveaway is that it comes and goes with **breathing**. Slide towards the sternum, roll the patient further left, and record as they breathe out.',
      ],
    },
    createQuiz({
      id: 'which-obstacle',
      title: 'What is hiding the heart?',
      picture: { mediaId: 'fault-lung' },
      answer: {
        text: 'Lung under the probe',
        explanation:
          'Haze with no anatomy below a bright line near the surface is air.',
      },
      distractors: [
        {
          text: 'A rib under the probe',
          explanation:
            'A rib leaves a clean, dark wedge, usually with normal heart beside it.',
        },
        {
          text: 'Too little gain',
          explanation:
            'Low gain dims everything evenly, chest wall included, but leaves the shapes in place.',
        },
      ],
    }),
    {
      id: 'off-the-lung',
      kind: 'probeTask',
      title: 'Get out from behind the lung',
      paragraphs: [
        'The heart touches the chest wall only in a small notch in the left lung. Slide back towards the sternum and down a space, until you are over it.',
      ],
      targetViewId: 'plax',
      start: FAULTS.lung,
    },
    createQuiz({
      id: 'more-gain',
      title: 'What will more gain do to a rib shadow?',
      answer: {
        text: 'Fill it with grey noise',
        explanation:
          'The sound never got past the bone, so there are no echoes to amplify. You would only spoil the rest of the image.',
      },
      distractors: [
        {
          text: 'Bring the hidden wall back',
          explanation:
            'That works when deep echoes are weak. Behind a rib they are absent.',
        },
        {
          text: 'Narrow it from both sides',
          explanation:
            'Its width is the part of the probe that lies on bone. Only sliding changes that.',
        },
      ],
    }),
    {
      id: 'routine',
      kind: 'text',
      title: 'A routine for any poor image',
      paragraphs: [
        'Work through these in order, and change one thing at a time:',
        '1. **Contact:** more gel, with the whole face on the skin.',
        '2. **Window:** a space up, a space down, nearer the sternum.',
        '3. **Patient:** further on to the left, arm higher.',
        '4. **Breath:** out for parasternal, in for subcostal.',
        '5. **Scanner:** lower frequency, then gain.',
        'If it is still poor, change window, and say in the report what you could not see.',
      ],
    },
  ],
};
