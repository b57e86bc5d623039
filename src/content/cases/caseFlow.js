import { getCaseAnatomy } from '../../simulator/anatomy/caseAnatomy';
import { getGroundTruth } from '../../simulator/anatomy/groundTruth';
import { computeDopplerGroundTruth } from '../../simulator/physiology/dopplerGroundTruth';
import { createHaemodynamics } from '../../simulator/physiology/haemodynamics';
import { createHeartStreams } from '../../simulator/physiology/heartStreams';
import { differentiateCurve } from '../../simulator/physiology/periodicCurve';
import { createVesselStreams } from '../../simulator/physiology/vesselStreams';
import { memoize } from '../../utils/memoize';
import { getCase, getCaseCycle } from '.';

/** The figures that the flow model takes from the anatomy. */
function getHeartFigures(caseId, { parameters, flowPaths }) {
  const { lvEdvMl, lvEsvMl } = getGroundTruth(caseId);
  return {
    strokeVolumeMl: lvEdvMl - lvEsvMl,
    lvotDiameterMm: parameters.lvotDiameterMm,
    rvotDiameterMm: 2 * flowPaths.pulmonaryArtery[0].radiusMm,
    annularExcursionMm: parameters.mitralAnnularExcursionMm,
  };
}

function createCaseFlow(caseId) {
  const clinicalCase = getCase(caseId);
  const anatomy = getCaseAnatomy(caseId);
  const cycle = getCaseCycle(caseId);
  const heart = getHeartFigures(caseId, anatomy);
  const haemodynamics = createHaemodynamics(clinicalCase, cycle, heart);
  const { flows } = haemodynamics;
  const contractionRates = differentiateCurve(
    cycle.curves.contraction,
    cycle.periodSeconds,
  );
  return {
    anatomy,
    cycle,
    contractionRates,
    flows,
    flowIds: Object.keys(flows).filter(flowId => flows[flowId] !== null),
    streams: [
      ...createHeartStreams(anatomy, haemodynamics),
      ...createVesselStreams(anatomy, haemodynamics),
    ],
    groundTruth: computeDopplerGroundTruth({
      clinicalCase,
      cycle,
      contractionRates,
      haemodynamics,
      heart,
    }),
  };
}

/** Everything that the Doppler modes need to know about a case, computed on first use. */
export const getCaseFlow = memoize(createCaseFlow);

/** The case's true Doppler values by measurement id; see computeDopplerGroundTruth for units. */
export const getDopplerGroundTruth = caseId => getCaseFlow(caseId).groundTruth;
