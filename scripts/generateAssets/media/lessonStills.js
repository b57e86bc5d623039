// The stills and loops that lessons show. A row holds `id`, `title`, and the parameters
// of createFrameRequest. `extraStructureIds` adds labels to the view's own.
import { getCase } from '../../../src/content/cases';
import { FAULTS } from '../../../src/content/lessons/faults';
import { getView } from '../../../src/content/views';

const FAULT_STILLS = [
  { id: 'fault-rib-shadow', title: 'Rib shadow', ...FAULTS.ribShadow },
  { id: 'fault-lung', title: 'Lung over the heart', ...FAULTS.lung },
  {
    id: 'fault-foreshortened',
    title: 'Foreshortened apical 4-chamber view',
    ...FAULTS.foreshortened,
  },
  {
    id: 'fault-oblique-plax',
    title: 'Oblique long axis',
    ...FAULTS.obliquePlax,
  },
  {
    id: 'fault-oblique-psax',
    title: 'Oblique short axis',
    ...FAULTS.obliquePsax,
  },
  {
    id: 'fault-reversed-marker',
    title: 'Reversed marker',
    ...FAULTS.reversedMarker,
  },
  { id: 'fault-gain-high', title: 'Too much gain', viewId: 'plax', gainDb: 15 },
  {
    id: 'fault-gain-low',
    title: 'Too little gain',
    viewId: 'plax',
    gainDb: -16,
  },
  {
    id: 'fault-depth-deep',
    title: 'Too much depth',
    viewId: 'plax',
    depthMm: 240,
  },
  {
    id: 'fault-depth-shallow',
    title: 'Too little depth',
    viewId: 'plax',
    depthMm: 90,
  },
];

const PHASE_NAMES = {
  endDiastole: 'end-diastole',
  midSystole: 'mid-systole',
  endSystole: 'end-systole',
  earlyDiastole: 'early-diastole',
};

const PHASE_STILLS = [
  ['plax', 'midSystole'],
  ['plax', 'endSystole'],
  ['plax', 'earlyDiastole'],
  ['psax-mitral', 'earlyDiastole'],
  ['psax-papillary', 'endSystole'],
  ['apical-4-chamber', 'endSystole'],
].map(([viewId, phase]) => ({
  id: `${viewId}-${PHASE_NAMES[phase]}`,
  title: `${getView(viewId).name}: ${PHASE_NAMES[phase]}`,
  viewId,
  phase,
}));

// Shallow enough to show the edges on which the callipers sit.
const ROOT_STILLS = ['endDiastole', 'midSystole'].map(phase => ({
  id: `plax-root-${PHASE_NAMES[phase]}`,
  title: `Aortic root: ${PHASE_NAMES[phase]}`,
  viewId: 'plax',
  phase,
  depthMm: 105,
}));

const IVC_STILLS = [
  {
    id: 'subcostal-ivc-sniff',
    title: 'Inferior vena cava during a sniff',
    viewId: 'subcostal-ivc',
    motion: { sniff: 1 },
  },
  // A reversed probe with the dot on the left gives the image of an abdominal preset.
  {
    id: 'subcostal-ivc-mirrored',
    title: 'Inferior vena cava in the radiology convention',
    ...FAULTS.reversedIvc,
    isMarkerOnLeft: true,
  },
];

const createCaseMedia = (id, caseId, viewId) => ({
  id,
  title: `${getCase(caseId).name}: ${getView(viewId).name}`,
  caseId,
  viewId,
  extraStructureIds: ['pericardial-effusion'],
});

const CASE_STILLS = [
  ['dilated-cardiomyopathy', 'plax', 'earlyDiastole'],
  ['hypertrophic-cardiomyopathy', 'plax', 'endDiastole'],
  ['hypertensive-heart', 'plax', 'endDiastole'],
  ['regional-infarct', 'apical-4-chamber', 'endSystole'],
  ['moderate-aortic-stenosis', 'plax', 'midSystole'],
  ['severe-aortic-stenosis', 'plax', 'midSystole'],
  ['aortic-regurgitation', 'plax', 'endDiastole'],
  ['mitral-stenosis', 'plax', 'earlyDiastole'],
  ['mitral-regurgitation', 'apical-4-chamber', 'endSystole'],
  ['pulmonary-hypertension', 'psax-papillary', 'endSystole'],
  ['pericardial-effusion', 'plax', 'endSystole'],
  ['abdominal-aortic-aneurysm', 'abdominal-aorta', 'endDiastole'],
].map(([caseId, viewId, phase]) => ({
  ...createCaseMedia(`case-${caseId}`, caseId, viewId),
  phase,
}));

const CASE_LOOPS = [
  ['dilated-cardiomyopathy-loop', 'dilated-cardiomyopathy', 'plax'],
  ['mitral-stenosis-loop', 'mitral-stenosis', 'plax'],
  ['mitral-regurgitation-loop', 'mitral-regurgitation', 'plax'],
  ['pulmonary-hypertension-loop', 'pulmonary-hypertension', 'apical-4-chamber'],
  ['pericardial-effusion-loop', 'pericardial-effusion', 'plax'],
  [
    'pericardial-effusion-subcostal-loop',
    'pericardial-effusion',
    'subcostal-4-chamber',
  ],
].map(row => ({ ...createCaseMedia(...row), kind: 'loop' }));

export const LESSON_STILLS = [
  ...FAULT_STILLS,
  ...PHASE_STILLS,
  ...ROOT_STILLS,
  ...IVC_STILLS,
  ...CASE_STILLS,
  ...CASE_LOOPS,
].map(media => ({ kind: 'still', ...media }));
