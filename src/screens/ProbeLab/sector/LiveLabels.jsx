import { useCallback } from 'react';
import { ImageLabel } from '../../../components/media/ImageLabel';
import { convertImageToViewport } from '../../../simulator/imaging/sectorGeometry';
import { useLabelMap } from '../session/useLabelMap';
import { placeLabels } from './placeLabels';

export function LiveLabels({ layout }) {
  const { pointsPerMm } = layout;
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
  return labels?.map(label => (
    <ImageLabel
      key={label.structureId}
      testID={`live-label-${label.structureId}`}
      text={label.text}
      {...convertImageToViewport(layout, label)}
    />
  ));
}
