/** The lateral mitral annulus descends this many times as far as the septal, in every heart. */
export const LATERAL_EXCURSION_RATIO = 1.25;

/** The normal adult heart at end-diastole. A case overrides some of these. */
export const NORMAL_PARAMETERS = {
  lvDiastolicDiameterMm: 48,
  lvSystolicDiameterMm: 31,
  lvLengthMm: 85,
  septalThicknessMm: 9,
  posteriorWallThicknessMm: 8.5,
  /** At the septum. */
  mitralAnnularExcursionMm: 13,
  lvotDiameterMm: 21,
  /** Added to each radius of the aortic root and ascending aorta. */
  aorticRootDilationMm: 0,
  /** Added to each radius of the atrium. */
  leftAtrialDilationMm: 0,
  rightAtrialDilationMm: 0,
  /** 0 to 1: loss of contraction, and thinning, in the apical and anteroseptal walls. */
  infarctSeverity: 0,

  /** Added to the width of the right ventricle. */
  rvDilationMm: 0,
  rvWallThicknessMm: 3.2,
  /** Inward motion of the free wall in systole. */
  rvWallExcursionMm: 5.5,
  tricuspidAnnularExcursionMm: 22,
  /** Depth to which the septum is pressed into the left ventricle. */
  septalFlatteningMm: 0,
  pulmonaryArteryDilationMm: 0,

  /** Fractions of the normal opening angles. */
  mitralOpeningFraction: 1,
  aorticOpeningFraction: 1,
  /** 0 to 1: thick, tethered tips and a doming anterior leaflet. */
  mitralRheumaticSeverity: 0,
  /** Depth of the closed leaflet tips below the annulus. */
  mitralTentingMm: 7,
  /** Systolic displacement of the posterior leaflet into the atrium. */
  mitralProlapseDeg: 0,
  /** Length of the anterior leaflet that systolic flow drags into the outflow tract. */
  systolicAnteriorMotionMm: 0,
  /** 0 to 1: thick, bright cusps. */
  aorticCalcification: 0,
  /** Distance by which each closed cusp falls short of the centre. */
  aorticCoaptationGapMm: 0,

  effusionThicknessMm: 0,
  ivcDiameterMm: 18,
  /** Fraction of the diameter that is lost at the peak of a sniff. */
  ivcCollapseFraction: 0.68,
  /** Of the lumen; 0 leaves the infrarenal aorta normal. */
  aneurysmDiameterMm: 0,
};
