// Sentences that apply to several measurements.
export const BSA_LIMIT =
  'Indexing to body surface area hides enlargement in people with obesity.';
export const LV_VOLUME_LIMIT =
  'A foreshortened view underestimates the volume. Contrast and 3D studies give larger values than these.';
export const CUBE_FORMULA_LIMIT =
  'The formula assumes a normally shaped ventricle, and it cubes any error in the measurements.';
export const RV_ROTATION_LIMIT =
  'A small rotation of the probe changes the width, so look for the plane in which it is greatest.';
export const SEX_SPECIFIC_IN_2015 =
  'The 2015 guideline gave separate ranges for men and women.';
export const RV_3D_METHOD =
  'Acquire a 3D data set that includes the inflow, the apex and the outflow tract.';
export const RV_3D_LIMIT =
  'Volumes are smaller than those from MRI, and the anterior wall often drops out.';
export const RV_PERFORMANCE_LIMIT =
  'High right atrial pressure shortens isovolumic relaxation and makes the index falsely low.';
export const AORTIC_SIZE_LIMIT =
  'The aorta widens with age and with body size.';
export const E_PRIME_LIMIT =
  'The velocity is unreliable with annular calcification, a mitral prosthesis or pericardial constriction. The grading steps use the limit for any age, and the limits by age are an optional alternative.';
export const FILLING_PRESSURE_LIMIT =
  'The threshold supports raised filling pressure. It is not the upper limit of a healthy population.';
export const MITRAL_INFLOW_METHOD =
  'In the apical 4-chamber view, place the PW sample at the mitral leaflet tips.';
export const PULMONARY_VEIN_METHOD =
  'Place the PW sample 1–2 cm into the right upper pulmonary vein.';
export const AORTIC_PROSTHESIS_METHOD =
  'Record CW through the aortic prosthesis from several windows.';
export const MITRAL_PROSTHESIS_METHOD =
  'Record CW through the mitral prosthesis from the apex.';
export const PROSTHESIS_BASELINE_LIMIT =
  'Compare the result with the expected value for the valve’s model and size, and with the baseline study.';
export const LVOT_DOPPLER_METHOD =
  'In the apical 5-chamber view, place the PW sample just below the aortic valve.';
export const CATHETER_RANGE_LIMIT =
  'This resting range comes from catheter studies, and Doppler values often run lower.';
