import { useCallback } from 'react';
import { ImageLabel } from '../../../components/media/ImageLabel';
import { convertImageToViewport } from '../../../simulator/imaging/sectorGeometry';
import { useLabSelector } from '../session/LabSessionContext';
import { useLabelMap } from '../session/useLabelMap';
import { placeLabels } from './placeLabels';

export function LiveLabels({ layout }) {
  const { pointsPerMm } = layout;
  // The tapped structure's callout would overlap the labels.
  const isNamingStructure = useLabSelector(state => state.namedPoint !== null);
  const labels = useLabelMap(
    useCallback(
      (previousLabels, labelMap, isPlaneUnchanged) =>
        placeLabels(labelMap, {
          pointsPerMm,
          previousLabels: previousLabels ?? [],
          isPlaneUnchanged,
        }),
      [pointsPerMm],
    ),
  );
  if (isNamingStructure) {
    return null;
  }
  return labels?.map(label => (
    <ImageLabel
      key={label.structureId}
      testID={`live-label-${label.structureId}`}
      text={label.text}
      {...convertImageToViewport(layout, label)}
    />
  ));
}
