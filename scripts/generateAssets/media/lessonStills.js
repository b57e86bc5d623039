// The stills that lessons show. A row holds `id`, `title`, and the parameters
// of createFrameRequest. `extraStructureIds` adds labels to the view's own.
import { getCase } from '../../../src/content/cases';
import { getView } from '../../../src/content/views';

const FAULT_STILLS = [
  {
    id: 'fault-rib-shadow',
    title: 'Rib shadow',
    viewId: 'apical-2-chamber',
    poseOffset: { y: 10 },
    extraStructureIds: ['rib'],
  },
  {
    id: 'fault-lung',
    title: 'Lung over the heart',
    viewId: 'psax-papillary',
    poseOffset: { x: 35, y: 5 },
    extraStructureIds: ['lung'],
  },
  {
    id: 'fault-foreshortened',
    title: 'Foreshortened apical 4-chamber view',
    viewId: 'apical-4-chamber',
    poseOffset: { x: -10, y: 35, tiltDeg: 15 },
  },
  {
    id: 'fault-oblique-plax',
    title: 'Oblique long axis',
    viewId: 'plax',
    poseOffset: { rotationDeg: 25 },
  },
  {
    id: 'fault-oblique-psax',
    title: 'Oblique short axis',
    viewId: 'psax-papillary',
    poseOffset: { rotationDeg: -40 },
  },
  {
    id: 'fault-reversed-marker',
    title: 'Reversed marker',
    viewId: 'apical-4-chamber',
    poseOffset: { rotationDeg: 180 },
  },
  { id: 'fault-gain-high', title: 'Too much gain', viewId: 'plax', gainDb: 18 },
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
  midSystole: 'mid-systole',
  endSystole: 'end-systole',
  earlyDiastole: 'early-diastole',
};

const PHASE_STILLS = [
  ['plax', 'midSystole'],
  ['plax', 'endSystole'],
  ['plax', 'earlyDiastole'],
  ['psax-aortic', 'midSystole'],
  ['psax-mitral', 'earlyDiastole'],
  ['psax-papillary', 'endSystole'],
  ['apical-4-chamber', 'endSystole'],
  ['apical-2-chamber', 'endSystole'],
].map(([viewId, phase]) => ({
  id: `${viewId}-${PHASE_NAMES[phase]}`,
  title: `${getView(viewId).name}: ${PHASE_NAMES[phase]}`,
  viewId,
  phase,
}));

const SNIFF_STILL = {
  id: 'subcostal-ivc-sniff',
  title: 'Inferior vena cava during a sniff',
  viewId: 'subcostal-ivc',
  motion: { sniff: 1 },
};

const CASE_STILLS = [
  ['dilated-cardiomyopathy', 'plax', 'earlyDiastole'],
  ['hypertrophic-cardiomyopathy', 'plax', 'endDiastole'],
  ['hypertensive-heart', 'psax-papillary', 'endDiastole'],
  ['regional-infarct', 'apical-4-chamber', 'endSystole'],
  ['moderate-aortic-stenosis', 'plax', 'midSystole'],
  ['severe-aortic-stenosis', 'plax', 'midSystole'],
  ['aortic-regurgitation', 'plax', 'endDiastole'],
  ['mitral-stenosis', 'plax', 'earlyDiastole'],
  ['mitral-regurgitation', 'apical-4-chamber', 'endSystole'],
  ['pulmonary-hypertension', 'apical-4-chamber', 'endDiastole'],
  ['pericardial-effusion', 'plax', 'endSystole'],
  ['abdominal-aortic-aneurysm', 'abdominal-aorta', 'endDiastole'],
].map(([caseId, viewId, phase]) => ({
  id: `case-${caseId}`,
  title: getCase(caseId).name,
  caseId,
  viewId,
  phase,
  extraStructureIds: ['pericardial-effusion'],
}));

export const LESSON_STILLS = [
  ...FAULT_STILLS,
  ...PHASE_STILLS,
  SNIFF_STILL,
  ...CASE_STILLS,
].map(still => ({ kind: 'still', ...still }));
