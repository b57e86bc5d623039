export const DISCLAIMER = {
  purpose:
    'Use Fourchamber to learn and revise echo, never for diagnosis or for decisions about patient care.',
  review:
    'No clinician has reviewed the content. Check it against the cited guidelines and your local protocol.',
  simulation:
    'The live images come from a model of the heart, not from a patient. They do not replace supervised scanning.',
};

export const PRIVACY_STATEMENT =
  'There is no account, and the app collects no data. Your progress, favourites and preferences stay on this device. The network is used only when you open a source page.';

export const SIMULATION_LIMITS = [
  'One adult model with good windows stands in for every patient. Real hearts lie differently, and many are harder to see.',
  'A touchscreen cannot teach grip, pressure, gel or how to position a patient.',
  'The image is computed from the anatomy, not from sound waves. Shadows and reverberation are approximate, and most other artefacts are absent.',
  'Every case has a regular rhythm. Flow follows simple formulas, so traces are cleaner than in life.',
  'Values measured in the Probe Lab describe the model only.',
];
