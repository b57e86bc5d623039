export const NORMAL_CASE = {
  id: 'normal',
  name: 'Normal heart',
  shortName: 'Normal',
  summary: 'Normal chambers, valves and flows',
  sex: 'male',
  ageYears: 34,
  heightCm: 178,
  weightKg: 74,
  bloodPressure: { systolicMmHg: 118, diastolicMmHg: 74 },
  timing: { heartRateBpm: 65 },
  haemodynamics: {},
  presentation: 'Attends for a routine medical. No symptoms and no murmur.',
  findings: [
    {
      text: 'Every wall thickens and moves inwards in systole.',
      viewId: 'psax-papillary',
      mode: '2d',
    },
    {
      text: 'The mitral valve opens twice in diastole: the E and A peaks.',
      viewId: 'plax',
      mode: 'm-mode',
      siteId: 'mitral-m-mode',
    },
    {
      text: 'The E wave of mitral inflow is taller than the A wave.',
      viewId: 'apical-4-chamber',
      mode: 'pw',
    },
    {
      text: 'A trace of tricuspid regurgitation, as in most healthy people.',
      viewId: 'apical-4-chamber',
      mode: 'colour',
      siteId: 'tricuspid-colour',
    },
    {
      text: 'The IVC collapses by more than half on a sniff.',
      viewId: 'subcostal-ivc',
      mode: 'm-mode',
    },
  ],
  explanation:
    'Chamber sizes, wall thickness and ejection fraction are all in range. The valves open freely, filling is mostly early, and the trace of tricuspid regurgitation is slow, so the pulmonary pressure is normal.',
  clipIds: {},
};
