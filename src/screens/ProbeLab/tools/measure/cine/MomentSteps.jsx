import tw from 'twrnc';
import { SegmentedControl } from '../../../../../components/SegmentedControl';
import {
  CINE_FRAME_SECONDS,
  findMomentTime,
  getPhaseOffsetSeconds,
  isAtMoment,
  MOMENT_NAMES,
  PHASE_MOMENTS,
} from '../../../../../simulator/measurement/cine';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { seekCine } from './cineActions';

const SNIFF_MOMENTS = ['rest', 'sniff'];

const selectHasSniff = state => findMomentTime('sniff', state) !== null;

function selectMoment(state) {
  const { caseId, frozenTimeSeconds } = state;
  return selectHasSniff(state)
    ? SNIFF_MOMENTS.find(moment => isAtMoment(moment, state, frozenTimeSeconds))
    : PHASE_MOMENTS.find(
        moment =>
          Math.abs(getPhaseOffsetSeconds(moment, caseId, frozenTimeSeconds)) <
          CINE_FRAME_SECONDS / 2,
      );
}

/** Jumps to the frames in which measurements are made: three phases, or rest and sniff if the loop holds one. */
export function MomentSteps() {
  const session = useLabSession();
  const moments = useLabSelector(selectHasSniff)
    ? SNIFF_MOMENTS
    : PHASE_MOMENTS;
  const currentMoment = useLabSelector(selectMoment);
  return (
    <SegmentedControl
      accessibilityLabel="Go to frame"
      options={moments.map(moment => ({
        value: moment,
        label: MOMENT_NAMES[moment],
        testID: `cine-${moment}`,
      }))}
      value={currentMoment}
      onChange={moment =>
        seekCine(session, findMomentTime(moment, session.getState()))
      }
      style={tw`mx-1.5 mt-1.5`}
    />
  );
}
