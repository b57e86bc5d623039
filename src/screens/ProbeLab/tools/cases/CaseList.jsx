import Dices from 'lucide-react-native/icons/dices';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { CASES } from '../../../../content/cases';
import { OptionRow } from '../OptionRow';

export function CaseList({ selectedCaseId, onChoose, onChooseUnknown }) {
  return (
    <>
      <RowGroup>
        <ListRow
          testID="case-option-unknown"
          icon={Dices}
          title="Unknown case"
          subtitle="Scan a patient at random, then name the diagnosis"
          onPress={onChooseUnknown}
        />
      </RowGroup>
      <SectionHeader title="Simulated patients" />
      <RowGroup>
        {CASES.map(({ id, name, summary }) => (
          <OptionRow
            key={id}
            testID={`case-option-${id}`}
            title={name}
            subtitle={summary}
            isSelected={id === selectedCaseId}
            onPress={() => onChoose(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
