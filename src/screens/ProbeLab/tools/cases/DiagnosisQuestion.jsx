import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { CASES } from '../../../../content/cases';
import { OptionRow } from '../OptionRow';

export function DiagnosisQuestion({ chosenCaseId, onChoose }) {
  return (
    <>
      <SectionHeader title="After your scan: what is the diagnosis?" />
      <RowGroup>
        {CASES.map(({ id, name }) => (
          <OptionRow
            key={id}
            testID={`case-answer-${id}`}
            title={name}
            isSelected={id === chosenCaseId}
            onPress={() => onChoose(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
