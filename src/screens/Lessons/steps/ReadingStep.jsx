import { useNavigation } from '@react-navigation/native';
import { ReferenceRow } from '../../../components/catalogue/ReferenceRow';
import { RowGroup } from '../../../components/RowGroup';
import { getReference } from '../../../content/references';
import { LabelKey } from '../pictures/LabelKey';
import { StepPicture } from '../pictures/StepPicture';
import { StepLayout } from './StepLayout';
import { WorkedExample } from './WorkedExample';

export function ReadingStep({ step, isActive }) {
  const navigation = useNavigation();
  const { picture, clinicalNote, example, referenceIds } = step;
  const openReference = referenceId =>
    navigation.navigate('ReferenceDetail', { referenceId });
  return (
    <StepLayout
      step={step}
      picture={
        picture && (
          <StepPicture
            picture={picture}
            description={step.title}
            clinicalNote={clinicalNote}
            isActive={isActive}
          />
        )
      }
    >
      {example && <WorkedExample {...example} />}
      {referenceIds.length > 0 && (
        <RowGroup>
          {referenceIds.map(referenceId => (
            <ReferenceRow
              key={referenceId}
              reference={getReference(referenceId)}
              onPress={openReference}
            />
          ))}
        </RowGroup>
      )}
      {picture && <LabelKey picture={picture} />}
    </StepLayout>
  );
}
