/** Guidance and limits that apply to several calculators. */

export const LVOT_DIAMETER_GUIDANCE =
  'Measure the LVOT diameter on a zoomed parasternal long-axis view in mid-systole, from inner edge to inner edge, at the annulus or just below it.';

export const LVOT_VTI_GUIDANCE =
  'Place the pulsed-wave sample just on the ventricular side of the aortic valve, where flow is still laminar, and trace the outer edge of the brightest (modal) line for the LVOT VTI.';

export const AORTIC_JET_GUIDANCE =
  'Record the aortic jet with continuous-wave Doppler from the apical, right parasternal and suprasternal windows, and use the fastest signal.';

export const LV_DIAMETER_GUIDANCE =
  'Use the parasternal long-axis view. Measure at the level of the mitral leaflet tips, at right angles to the long axis of the ventricle.';

export const SAME_BEAT_GUIDANCE =
  'Take the end-diastolic and end-systolic diameters from the same beat.';

export const MITRAL_ANNULUS_GUIDANCE =
  'Measure the mitral annulus from hinge to hinge in early to mid-diastole. For its VTI, put the pulsed-wave sample at the level of the annulus, not at the leaflet tips.';

export const MITRAL_E_GUIDANCE =
  'Record the E wave with pulsed-wave Doppler at the tips of the mitral leaflets.';

export const HEART_RATE_GUIDANCE =
  'Read the heart rate from the recording that you traced.';

export const RA_PRESSURE_GUIDANCE =
  'Estimate right atrial pressure from the size and collapse of the inferior vena cava.';

export const CUFF_PRESSURE_GUIDANCE =
  'Take the cuff blood pressure while you make the Doppler recording.';

export const PR_JET_GUIDANCE =
  'Line up continuous-wave Doppler with the pulmonary regurgitation jet.';

export const LVOT_DIAMETER_LIMIT =
  'The LVOT diameter is squared, so an error of 1 mm moves the result by about 10%.';

export const BSA_INDEXING_LIMIT =
  'Indexing to body surface area is misleading in obesity, because the heart and aorta do not grow in step with body fat.';

export const FORWARD_FLOW_LIMIT =
  'In aortic regurgitation the result includes the blood that leaks back, so it overstates forward flow.';

export const LVOT_OBSTRUCTION_LIMIT =
  'The method does not hold when the LVOT is obstructed.';

export const CUFF_SUBSTITUTION_LIMIT =
  'Cuff pressure stands in for LV systolic pressure, so the method fails in aortic stenosis or LVOT obstruction.';

export const MITRAL_STENOSIS_GRADES_LIMIT =
  'Many departments still use the 2009 grades, in which an area below 1.0 cm² is severe and 1.0–1.5 cm² is moderate.';

export const AORTIC_AREA_THRESHOLD_LIMIT =
  'An area of exactly 1.0 cm² is moderate in the EACVI/ASE 2017 table shown here, and severe in the ACC/AHA 2020 guideline.';

export const MORE_THAN_MILD_AR_LIMIT =
  'The aortic valve is the reference, so the method fails if there is more than mild aortic regurgitation.';

export const TWO_DIAMETERS_LIMIT =
  'Two diameters are squared, and their errors add up.';
