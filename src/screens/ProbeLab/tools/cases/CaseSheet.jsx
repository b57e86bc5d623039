import { useState } from 'react';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { getCase } from '../../../../content/cases';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { answerUnknownCase, changeCase, startUnknownCase } from './caseActions';
import { CaseDetails } from './CaseDetails';
import { CaseList } from './CaseList';
import { DiagnosisQuestion } from './DiagnosisQuestion';
import { PatientSummary } from './PatientSummary';

/**
 * The list of cases, an unknown case's question, or a case's details. They are pages of one sheet, because
 * iOS cannot present one modal while it dismisses another.
 */
export function CaseSheet({ opensOnList, onClose }) {
  const session = useLabSession();
  const clinicalCase = useLabSelector(state => getCase(state.caseId));
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  const isAnswered = useLabSelector(state => state.answeredCaseId !== null);
  const [isListShown, setIsListShown] = useState(opensOnList);
  const [chosenCaseId, setChosenCaseId] = useState(null);
  const sheetProps = { isVisible: true, testID: 'case-sheet', onClose };

  function chooseCase(caseId) {
    onClose();
    changeCase(session, caseId);
  }

  function chooseUnknownCase() {
    setIsListShown(false);
    setChosenCaseId(null);
    startUnknownCase(session);
  }

  if (isListShown) {
    return (
      <BottomSheet {...sheetProps} pageKey="list" title="Choose a case">
        <CaseList
          selectedCaseId={isCaseHidden ? null : clinicalCase.id}
          onChoose={chooseCase}
          onChooseUnknown={chooseUnknownCase}
        />
      </BottomSheet>
    );
  }
  if (isCaseHidden) {
    const footer = chosenCaseId ? (
      <Button
        testID="case-check"
        label="Check my answer"
        onPress={() => answerUnknownCase(session, chosenCaseId)}
      />
    ) : (
      <Button testID="case-scan" label="Scan the patient" onPress={onClose} />
    );
    return (
      <BottomSheet
        {...sheetProps}
        pageKey="question"
        title="Unknown case"
        footer={footer}
      >
        <PatientSummary clinicalCase={clinicalCase} />
        <DiagnosisQuestion
          chosenCaseId={chosenCaseId}
          onChoose={setChosenCaseId}
        />
      </BottomSheet>
    );
  }
  const nextButton = isAnswered && (
    <Button
      testID="case-next"
      label="Next unknown case"
      variant="secondary"
      onPress={chooseUnknownCase}
    />
  );
  return (
    <BottomSheet
      {...sheetProps}
      pageKey="details"
      title={clinicalCase.name}
      footer={nextButton}
    >
      <CaseDetails clinicalCase={clinicalCase} onClose={onClose} />
    </BottomSheet>
  );
}
