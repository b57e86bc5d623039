import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Columns from 'lucide-react-native/icons/columns-2';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { getCase } from '../../../../content/cases';
import { getMediaAsset } from '../../../../content/media';
import { getView } from '../../../../content/views';
import { usePlatform } from '../../../../context/PlatformContext';
import { useToast } from '../../../../context/ToastContext';
import { lowerFirstLetter, NO_BREAK_SPACE } from '../../../../utils/text';
import { listRealScans } from '../../compare/chooseReferenceMedia';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { MODE_OPTIONS } from '../modes/modeOptions';
import { compareWithScan, showFinding } from './caseActions';
import { PatientSummary } from './PatientSummary';
import { TrueValueList } from './TrueValueList';

/** Keeps each number on the line of its unit. */
const preventUnitBreaks = text =>
  text.replace(/(\d) (?=m\/s|mm|ms|cm)/g, `$1${NO_BREAK_SPACE}`);

function AnswerResult({ clinicalCase, answeredCaseId }) {
  const isCorrect = answeredCaseId === clinicalCase.id;
  const { name, summary } = getCase(answeredCaseId);
  const answerText = lowerFirstLetter(name);
  const findingsText = lowerFirstLetter(summary);
  return (
    <Notice
      testID="case-result"
      tone={isCorrect ? 'success' : 'caution'}
      icon={isCorrect ? CircleCheck : CircleX}
      message={
        isCorrect
          ? 'Correct.'
          : `Not this time. Your answer, ${answerText}, would show ${findingsText}.`
      }
      style={tw`mb-3`}
    />
  );
}

function FindingList({ findings, onClose }) {
  const session = useLabSession();
  const showToast = useToast();

  function openFinding(finding) {
    onClose();
    showFinding(session, finding);
    showToast({ message: finding.text, tone: 'accent' });
  }

  return (
    <>
      <SectionHeader title="Findings to look for" />
      <RowGroup>
        {findings.map((finding, findingIndex) => (
          <ListRow
            key={finding.text}
            testID={`case-finding-${findingIndex}`}
            icon={MODE_OPTIONS[finding.mode].icon}
            title={`${getView(finding.viewId).shortName} · ${
              MODE_OPTIONS[finding.mode].shortName
            }`}
            subtitle={preventUnitBreaks(finding.text)}
            accessibilityHint="Moves the probe to this view and sets the mode"
            hasChevron
            onPress={() => openFinding(finding)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function RealScanList({ caseId, onClose }) {
  const session = useLabSession();
  const scans = listRealScans(caseId, usePlatform().clinicalMedia);
  if (scans.length === 0) {
    return null;
  }

  function openScan(scan) {
    onClose();
    compareWithScan(session, scan);
  }

  return (
    <>
      <SectionHeader title="Compare with a real patient" />
      <RowGroup>
        {scans.map(scan => (
          <ListRow
            key={scan.mediaId}
            testID={`case-scan-${scan.mediaId}`}
            icon={Columns}
            title={getMediaAsset(scan.mediaId).title}
            hasChevron
            onPress={() => openScan(scan)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** Everything about a case whose name is known. After an unknown case, the result and its explanation lead. */
export function CaseDetails({ clinicalCase, onClose }) {
  const answeredCaseId = useLabSelector(state => state.answeredCaseId);
  const { id, findings } = clinicalCase;
  const explanation = preventUnitBreaks(clinicalCase.explanation);
  return (
    <>
      {answeredCaseId && (
        <>
          <AnswerResult
            clinicalCase={clinicalCase}
            answeredCaseId={answeredCaseId}
          />
          <AppText style={tw`pb-5`}>{explanation}</AppText>
        </>
      )}
      <PatientSummary clinicalCase={clinicalCase} />
      <FindingList findings={findings} onClose={onClose} />
      {!answeredCaseId && (
        <>
          <SectionHeader title="What it means" />
          <AppText style={tw`px-1`}>{explanation}</AppText>
        </>
      )}
      <RealScanList caseId={id} onClose={onClose} />
      <TrueValueList caseId={id} />
    </>
  );
}
