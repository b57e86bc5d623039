import { LVOT_VTI_GUIDANCE } from '../sharedText';

export const PROSTHESES_CALCULATORS = [
  {
    id: 'aortic-acceleration-time-ratio',
    name: 'Aortic acceleration time / ejection time',
    aliases: ['AT/ET', 'prosthetic aortic valve', 'jet contour', 'TAVI'],
    inputs: [
      'accelerationTime',
      { key: 'ejectionTime', measurementId: 'lvEjectionTime' },
    ],
    formulaTemplate: '{accelerationTime} ÷ {ejectionTime}',
    calculate: ({ accelerationTime, ejectionTime }) =>
      accelerationTime / ejectionTime,
    notComputable: [
      {
        when: ({ accelerationTime, ejectionTime }) =>
          accelerationTime >= ejectionTime,
        reason: 'Acceleration time must be shorter than ejection time.',
      },
    ],
    resultSymbol: 'AT/ET',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        context: 'Aortic prosthesis',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 0.32 },
          { label: 'Possible stenosis', tone: 'mild', upTo: 0.37 },
          { label: 'Suggests significant stenosis', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Record continuous-wave Doppler through the valve with a fast sweep.',
      'Time acceleration from the start of flow to the peak velocity, and ejection from the start of flow to its end.',
    ],
    limits: [
      'LV function and heart rate both affect the ratio.',
      'The peak of a rounded envelope is hard to time precisely.',
    ],
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-orifice-area-index',
    name: 'Prosthesis–patient mismatch (indexed EOA)',
    aliases: [
      'PPM',
      'EOAi',
      'iEOA',
      'effective orifice area',
      'prosthetic valve',
      'AVR',
    ],
    inputs: ['strokeVolume', 'prosthesisVti', 'bsa'],
    formulaTemplate: '{strokeVolume} ÷ {prosthesisVti} ÷ {bsa}',
    calculate: ({ strokeVolume, prosthesisVti, bsa }) =>
      strokeVolume / prosthesisVti / bsa,
    resultSymbol: 'EOAi',
    resultUnit: 'cm²/m²',
    resultDecimals: 2,
    bandSets: [
      {
        context: 'Aortic, BMI below 30',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Severe mismatch', tone: 'severe', upTo: 0.65 },
          { label: 'Moderate mismatch', tone: 'moderate', upTo: 0.85 },
          { label: 'No mismatch', tone: 'normal' },
        ],
      },
      {
        context: 'Aortic, BMI 30 or more',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Severe mismatch', tone: 'severe', upTo: 0.55 },
          { label: 'Moderate mismatch', tone: 'moderate', upTo: 0.7 },
          { label: 'No mismatch', tone: 'normal' },
        ],
      },
      {
        context: 'Mitral, BMI below 30',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Severe mismatch', tone: 'severe', upTo: 0.9 },
          { label: 'Moderate mismatch', tone: 'moderate', upTo: 1.2 },
          { label: 'No mismatch', tone: 'normal' },
        ],
      },
      {
        context: 'Mitral, BMI 30 or more',
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Severe mismatch', tone: 'severe', upTo: 0.75 },
          { label: 'Moderate mismatch', tone: 'moderate', upTo: 1 },
          { label: 'No mismatch', tone: 'normal' },
        ],
      },
    ],
    guidance: [
      'Measure stroke volume in the LVOT. With an aortic prosthesis, sample just below the sewing ring or stent.',
      'Trace the continuous-wave envelope through the prosthesis for its VTI.',
      'Check the orifice area against the figure expected for that model and size of valve.',
    ],
    limits: [
      'Mismatch describes a valve that works normally but is too small. Exclude obstruction before you use the term.',
      'Low flow makes the area smaller.',
      'For a mitral prosthesis, LVOT stroke volume cannot be used if there is significant aortic or mitral regurgitation.',
    ],
    sourceIds: ['ase-2024-prosthetic'],
  },
  {
    id: 'prosthetic-mitral-velocity-index',
    name: 'Prosthetic mitral Doppler velocity index',
    aliases: ['Mitral DVI', 'VTI ratio', 'MVR', 'prosthetic mitral valve'],
    inputs: [
      { key: 'prosthesisVti', measurementId: 'mitralProsthesisVti' },
      'lvotVti',
    ],
    formulaTemplate: '{prosthesisVti} ÷ {lvotVti}',
    calculate: ({ prosthesisVti, lvotVti }) => prosthesisVti / lvotVti,
    resultSymbol: 'DVI',
    resultUnit: '',
    resultDecimals: 2,
    bandSets: [
      {
        basis: 'guideline',
        sourceIds: ['ase-2024-prosthetic'],
        bands: [
          { label: 'Normal', tone: 'normal', below: 2.2 },
          { label: 'Possible stenosis', tone: 'mild', upTo: 2.5 },
          { label: 'Suggests significant stenosis', tone: 'severe' },
        ],
      },
    ],
    guidance: [
      'Record continuous-wave Doppler through the prosthesis and trace all of diastole.',
      LVOT_VTI_GUIDANCE,
      'The prosthesis goes on top of this ratio, which is the opposite of the aortic index.',
    ],
    limits: [
      'Obstruction and regurgitation both raise the index. If the pressure half-time is normal, regurgitation is the likelier cause.',
      'Aortic regurgitation raises the LVOT VTI and so lowers the index.',
    ],
    sourceIds: ['ase-2024-prosthetic'],
  },
];
