// The heart mesh has the normal shape at end-diastole. Each case adds two
// vertex attributes: the offset to its own end-diastolic shape, and the
// further offset to its end-systolic shape.

/** The offset that an attribute value of 1 stands for. */
export const HEART_OFFSET_RANGE_MM = 32;

export const getDiastolicAttributeName = caseId => `diastole-${caseId}`;
export const getSystolicAttributeName = caseId => `systole-${caseId}`;
