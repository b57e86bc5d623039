import { memo } from 'react';
import tw from 'twrnc';
import { AppText } from '../../../../../components/AppText';
import { Chip } from '../../../../../components/Chip';
import { DEFAULT_CASE_ID } from '../../../../../content/cases';
import { suggestDefinitions } from '../../../../../simulator/measurement/grading';
import {
  useLabSelector,
  useLabSession,
} from '../../../session/LabSessionContext';
import { nameActiveCalliper } from '../callipers/calliperActions';
import { ChipRow } from './ChipRow';

export const NameChips = memo(function NameChipsContent({ calliper }) {
  const session = useLabSession();
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  // A name that only a diseased heart has, such as "Effusion", would reveal an unknown case.
  const definitions = suggestDefinitions(calliper).filter(
    ({ getTrueValue }) =>
      !isCaseHidden || getTrueValue(DEFAULT_CASE_ID) !== null,
  );
  if (definitions.length === 0) {
    return (
      <AppText
        testID="calliper-no-names"
        variant="caption"
        tone="muted"
        style={tw`min-h-11 px-4 py-1`}
      >
        No standard measurement fits here. To name one, check the view and the
        point in the beat.
      </AppText>
    );
  }
  return (
    <ChipRow>
      <AppText variant="label" tone="muted" style={tw`pr-1`}>
        Name it
      </AppText>
      {definitions.map(({ id, name }) => (
        <Chip
          key={id}
          testID={`measurement-name-${id}`}
          label={name}
          onPress={() => nameActiveCalliper(session, id)}
        />
      ))}
    </ChipRow>
  );
});
