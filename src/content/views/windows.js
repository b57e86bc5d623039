/** The acoustic windows, in the order of a standard study. */
export const WINDOWS = [
  {
    id: 'parasternal',
    name: 'Parasternal',
    patientPosition:
      'On the left side, with the left arm raised behind the head to open the rib spaces.',
    location: 'Third or fourth intercostal space, just left of the sternum.',
  },
  {
    id: 'apical',
    name: 'Apical',
    patientPosition:
      'Well over on the left side, with the left arm raised. A held breath out often helps.',
    location:
      'At or just lateral to the apex beat, usually in the fifth intercostal space below the nipple.',
  },
  {
    id: 'subcostal',
    name: 'Subcostal',
    patientPosition:
      'Flat on the back, with the knees bent to relax the abdomen.',
    location:
      'Two or three centimetres below the xiphisternum, using the liver as the window.',
  },
  {
    id: 'suprasternal',
    name: 'Suprasternal',
    patientPosition:
      'Flat on the back, with a pillow under the shoulders and the chin lifted.',
    location: 'In the suprasternal notch. Press lightly: it is uncomfortable.',
  },
];
