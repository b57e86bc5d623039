// Cases share a heart mesh. Each adds two vertex attributes to it: the offset to
// its own end-diastolic shape, and the further offset to its end-systolic shape.

/** The offset that an attribute value of 1 stands for. */
export const HEART_OFFSET_RANGE_MM = 32;
/** The same for the offset from a groove. */
export const GROOVE_RANGE_MM = 24;

/** The aneurysm touches the vessels around it, so no offset of the normal mesh has its topology. */
export const getMeshedCaseId = caseId =>
  caseId === 'abdominal-aortic-aneurysm' ? caseId : 'normal';

export const getDiastolicAttributeName = caseId => `diastole-${caseId}`;
export const getSystolicAttributeName = caseId => `systole-${caseId}`;
