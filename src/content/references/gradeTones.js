const LABELS_BY_TONE = {
  normal: ['Sclerosis or normal', 'Low'],
  neutral: ['Below threshold', 'Not shortened'],
  mild: [
    'Mild',
    'Mild or none',
    'Mild (grade I)',
    'None or small',
    'Borderline',
    'Indeterminate',
  ],
  moderate: [
    'Moderate',
    'Moderate (grade II)',
    'Moderate (grade III)',
    'Intermediate',
    'Possible stenosis',
    'Supports more than mild regurgitation',
  ],
  severe: [
    'Severe',
    'Severe (grade IV)',
    'Massive',
    'Torrential',
    'Abnormal',
    'Reduced',
    'Raised',
    'High',
    'Large',
    'Very large',
    'Significant',
    'Supports severe',
    'Suggests significant stenosis',
  ],
};

/** The band tone of every grade label that the reference content may use. */
export const GRADE_TONES = Object.fromEntries(
  Object.entries(LABELS_BY_TONE).flatMap(([tone, labels]) =>
    labels.map(label => [label, tone]),
  ),
);
