import { DIASTOLIC_GRADING } from './guides/diastolicGrading';
import { LV_SEGMENTS } from './guides/lvSegments';
import { PULMONARY_HYPERTENSION_SIGNS, TAMPONADE_SIGNS } from './guides/signs';
import { AORTA } from './measurements/aorta';
import { ATRIA } from './measurements/atria';
import { DIASTOLIC_FLOW } from './measurements/diastolicFlow';
import { DIASTOLIC_TISSUE_DOPPLER } from './measurements/diastolicTissueDoppler';
import { FLOW } from './measurements/flow';
import { INFERIOR_VENA_CAVA } from './measurements/inferiorVenaCava';
import { LEFT_VENTRICLE_DIAMETERS } from './measurements/leftVentricleDiameters';
import { LEFT_VENTRICLE_FUNCTION } from './measurements/leftVentricleFunction';
import { LEFT_VENTRICLE_MASS } from './measurements/leftVentricleMass';
import { LEFT_VENTRICLE_VOLUMES } from './measurements/leftVentricleVolumes';
import { NATIVE_VALVES } from './measurements/nativeValves';
import { PRESSURES } from './measurements/pressures';
import { PROSTHETIC_VALVES } from './measurements/prostheticValves';
import { RIGHT_VENTRICLE_AREAS_AND_VOLUMES } from './measurements/rightVentricleAreasAndVolumes';
import { RIGHT_VENTRICLE_DIMENSIONS } from './measurements/rightVentricleDimensions';
import { RIGHT_VENTRICLE_FUNCTION } from './measurements/rightVentricleFunction';
import { STRAIN } from './measurements/strain';
import { PRESSURE_AND_EFFUSION_TABLES } from './severityTables/pressureAndEffusion';
import { REGURGITATION_TABLES } from './severityTables/regurgitation';
import { STENOSIS_TABLES } from './severityTables/stenosis';

/** The groups in list order, each with its unparsed entries keyed by kind. */
export const CATALOGUE = [
  {
    id: 'left-ventricle',
    title: 'Left ventricle',
    entries: {
      measurement: [
        ...LEFT_VENTRICLE_DIAMETERS,
        ...LEFT_VENTRICLE_FUNCTION,
        ...LEFT_VENTRICLE_VOLUMES,
        ...LEFT_VENTRICLE_MASS,
      ],
    },
  },
  {
    id: 'right-ventricle',
    title: 'Right ventricle',
    entries: {
      measurement: [
        ...RIGHT_VENTRICLE_FUNCTION,
        ...RIGHT_VENTRICLE_DIMENSIONS,
        ...RIGHT_VENTRICLE_AREAS_AND_VOLUMES,
      ],
    },
  },
  {
    id: 'severity',
    title: 'Severity grading',
    entries: {
      severityTable: [
        ...STENOSIS_TABLES,
        ...REGURGITATION_TABLES,
        ...PRESSURE_AND_EFFUSION_TABLES,
      ],
    },
  },
  {
    id: 'guides',
    title: 'Signs and guides',
    entries: {
      steps: [DIASTOLIC_GRADING],
      signs: [TAMPONADE_SIGNS, PULMONARY_HYPERTENSION_SIGNS],
      segmentMap: [LV_SEGMENTS],
    },
  },
  { id: 'atria', title: 'Atria', entries: { measurement: ATRIA } },
  { id: 'aorta', title: 'Aorta', entries: { measurement: AORTA } },
  {
    id: 'inferior-vena-cava',
    title: 'Inferior vena cava',
    entries: { measurement: INFERIOR_VENA_CAVA },
  },
  {
    id: 'diastolic',
    title: 'Diastolic function',
    entries: { measurement: [...DIASTOLIC_TISSUE_DOPPLER, ...DIASTOLIC_FLOW] },
  },
  { id: 'strain', title: 'Strain', entries: { measurement: STRAIN } },
  {
    id: 'valves',
    title: 'Native valves',
    entries: { measurement: NATIVE_VALVES },
  },
  {
    id: 'prosthetic-valves',
    title: 'Prosthetic valves',
    entries: { measurement: PROSTHETIC_VALVES },
  },
  {
    id: 'doppler',
    title: 'Flow and pressures',
    entries: { measurement: [...FLOW, ...PRESSURES] },
  },
];
