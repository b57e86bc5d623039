import { useState } from 'react';
import { ReferenceRow } from '../../../components/catalogue/ReferenceRow';
import { useOpenItem } from '../../../components/catalogue/useOpenItem';
import { RowGroup } from '../../../components/RowGroup';
import { getReference } from '../../../content/references';
import { LabelKey } from '../pictures/LabelKey';
import { PictureSwitch } from '../pictures/PictureSwitch';
import { StepPicture } from '../pictures/StepPicture';
import { StepLayout } from './StepLayout';
import { WorkedExample } from './WorkedExample';

export function ReadingStep({ step, isActive }) {
  const openReference = useOpenItem('reference');
  const [optionIndex, setOptionIndex] = useState(0);
  const { title, clinicalNote, example, referenceIds } = step;
  const {
    options,
    lengthIds,
    isLabelled = !options && !lengthIds,
  } = step.picture ?? {};
  const picture = options ? options[optionIndex] : step.picture;
  return (
    <StepLayout
      step={step}
      pictureSwitch={
        options && (
          <PictureSwitch
            options={options}
            optionIndex={optionIndex}
            onChange={setOptionIndex}
          />
        )
      }
      picture={
        picture && (
          <StepPicture
            picture={picture}
            accessibilityLabel={options ? `${title}: ${picture.label}` : title}
            clinicalNote={clinicalNote}
            hasLabels={isLabelled}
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
      {picture && isLabelled && <LabelKey picture={picture} />}
    </StepLayout>
  );
}
