import { WINDOWS } from './AcousticWindows';
import { ALIASING } from './Aliasing';
import { ANEURYSM_CALLIPERS } from './AneurysmCallipers';
import { AORTA_AND_IVC } from './AortaAndIvc';
import { AORTIC_CUSPS } from './AorticCusps';
import { AORTIC_ROOT_CALLIPERS } from './AorticRootCallipers';
import { APICAL_PLANES } from './ApicalPlanes';
import { ATRIAL_TRACE } from './AtrialTrace';
import { CARDIAC_CYCLE } from './CardiacCycle';
import { CLOCK_FACE } from './ClockFace';
import { COLOUR_MAP } from './ColourMap';
import { CONTINUITY } from './Continuity';
import { CORONARY_TERRITORIES } from './CoronaryTerritories';
import { DOPPLER_ANGLE } from './DopplerAngle';
import { DROPOUT } from './Dropout';
import { EFFUSION_LANDMARK } from './EffusionLandmark';
import { FILLING_PATTERNS } from './FillingPatterns';
import { FORESHORTENING } from './Foreshortening';
import { GRIP } from './Grip';
import { HEART_CHAMBERS } from './HeartChambers';
import { MARKER_ORIENTATION } from './MarkerOrientation';
import { METHOD_OF_DISKS } from './MethodOfDisks';
import { MIRROR_IMAGE } from './MirrorImage';
import { OBLIQUE_CUT } from './ObliqueCut';
import { ORIENTATION_CONVENTIONS } from './OrientationConventions';
import { OUTFLOW_ENVELOPES } from './OutflowEnvelopes';
import { PATIENT_POSITION } from './PatientPosition';
import { PRESSURE_HALF_TIME } from './PressureHalfTime';
import { PROBE_MOVEMENTS } from './ProbeMovements';
import { PULSE_ECHO } from './PulseEcho';
import { PULSED_AND_CONTINUOUS } from './PulsedAndContinuous';
import { REGURGITANT_JET } from './RegurgitantJet';
import { REVERBERATION } from './Reverberation';
import { RV_CRESCENT } from './RvCrescent';
import { SHORT_AXIS_LEVELS } from './ShortAxisLevels';
import { SIDE_LOBE } from './SideLobe';
import { STROKE_VOLUME } from './StrokeVolume';
import { TAIL_AND_BEAM } from './TailAndBeam';
import { TAPSE } from './Tapse';
import { TRICUSPID_GRADIENT } from './TricuspidGradient';

/** Each is `{ id, description, Drawing }`. `description` is read out in place of the drawing. */
export const ILLUSTRATIONS = [
  WINDOWS,
  ALIASING,
  ANEURYSM_CALLIPERS,
  AORTA_AND_IVC,
  AORTIC_CUSPS,
  AORTIC_ROOT_CALLIPERS,
  APICAL_PLANES,
  ATRIAL_TRACE,
  CARDIAC_CYCLE,
  CLOCK_FACE,
  COLOUR_MAP,
  CONTINUITY,
  CORONARY_TERRITORIES,
  DOPPLER_ANGLE,
  DROPOUT,
  EFFUSION_LANDMARK,
  FILLING_PATTERNS,
  FORESHORTENING,
  GRIP,
  HEART_CHAMBERS,
  MARKER_ORIENTATION,
  METHOD_OF_DISKS,
  MIRROR_IMAGE,
  OBLIQUE_CUT,
  ORIENTATION_CONVENTIONS,
  OUTFLOW_ENVELOPES,
  PATIENT_POSITION,
  PRESSURE_HALF_TIME,
  PROBE_MOVEMENTS,
  PULSE_ECHO,
  PULSED_AND_CONTINUOUS,
  REGURGITANT_JET,
  REVERBERATION,
  RV_CRESCENT,
  SHORT_AXIS_LEVELS,
  SIDE_LOBE,
  STROKE_VOLUME,
  TAIL_AND_BEAM,
  TAPSE,
  TRICUSPID_GRADIENT,
];
