import Ruler from 'lucide-react-native/icons/ruler';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { ToolButton } from '../../../../components/ToolButton';
import { selectIsFrozen } from '../../session/labSelectors';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { freezeImage, startMeasuring, unfreezeImage } from './cine/cineActions';

/** The toolbar's Freeze and Measure. */
export function MeasureButtons({ style }) {
  const session = useLabSession();
  const isFrozen = useLabSelector(selectIsFrozen);
  const isMeasuring = useLabSelector(state => state.isMeasuring);
  return (
    <>
      <ToolButton
        testID="freeze-button"
        icon={Snowflake}
        label="Freeze"
        isSelected={isFrozen}
        onPress={() =>
          isFrozen ? unfreezeImage(session) : freezeImage(session)
        }
        style={style}
      />
      <ToolButton
        testID="calliper-button"
        icon={Ruler}
        label="Measure"
        isSelected={isMeasuring}
        onPress={() =>
          isMeasuring
            ? session.setState({ isMeasuring: false })
            : startMeasuring(session)
        }
        style={style}
      />
    </>
  );
}
