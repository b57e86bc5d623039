import { z } from 'zod';
import { MODE_IDS } from '../../simulator/imaging/modes/modeSettings';

const text = z.string().min(1);
const positive = z.number().positive();
const fraction = z.number().min(0).lt(1);

// Omitted fields take the values of NORMAL_TIMING.
const timingSchema = z.strictObject({
  heartRateBpm: z.number().int().min(50).max(100),
  preEjectionMs: positive.optional(),
  ejectionMs: positive.optional(),
  ejectionPeakFraction: fraction.optional(),
  isovolumicRelaxationMs: positive.optional(),
  decelerationTimeMs: positive.optional(),
  eToARatio: positive.optional(),
  earlyRelaxationMs: positive.optional(),
  earlyRelaxationFraction: fraction.optional(),
});

// Valve areas are effective (flow) areas. The defaults describe a healthy adult.
const haemodynamicsSchema = z.strictObject({
  aorticValveAreaCm2: positive.default(3),
  mitralValveAreaCm2: positive.default(4.3),
  // Fractions of the LV's total stroke volume.
  mitralRegurgitantFraction: fraction.default(0),
  aorticRegurgitantFraction: fraction.default(0),
  aorticRegurgitationHalfTimeMs: positive.default(500),
  tricuspidRegurgitantVolumeMl: positive.default(1.5),
  dynamicLvotGradientMmHg: z.number().min(0).default(0),
  leftAtrialPressureMmHg: positive.default(8),
  rightAtrialPressureMmHg: positive.default(3),
  rvSystolicPressureMmHg: positive.default(23),
  pulmonaryAccelerationMs: positive.default(140),
  // Negative where systolic flow reverses.
  pulmonaryVeinSToDRatio: z.number().default(1.15),
});

export const caseSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  name: text,
  // For the lab's header.
  shortName: text,
  summary: text,
  sex: z.enum(['female', 'male']),
  ageYears: z.number().int().min(18),
  heightCm: positive,
  weightKg: positive,
  bloodPressure: z.strictObject({
    systolicMmHg: positive,
    diastolicMmHg: positive,
  }),
  timing: timingSchema,
  haemodynamics: haemodynamicsSchema,
  // The history, which must not give away the name.
  presentation: text,
  findings: z
    .array(
      z.strictObject({
        text,
        viewId: text,
        mode: z.enum(MODE_IDS),
        // Given only if the finding is not at the view's usual cursor site.
        siteId: text.optional(),
      }),
    )
    .min(3),
  explanation: text,
  // Clinical media id by view id.
  clipIds: z.record(text, text),
});
