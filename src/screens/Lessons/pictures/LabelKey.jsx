import { AppText } from '../../../components/AppText';
import { getPictureMediaId } from '../../../content/lessons/pictureMedia';
import { getClipOverlay } from '../../../content/views/overlays';
import { usePlatform } from '../../../context/PlatformContext';
import { lowerFirstLetter } from '../../../utils/text';

function getLabelledPictures(picture) {
  if (picture.options) {
    return picture.isLabelled ? picture.options : [];
  }
  return picture.lengthIds ? [] : [picture];
}

/** Spells out the abbreviations that `picture` is labelled with. */
export function LabelKey({ picture }) {
  const { clinicalMedia } = usePlatform();
  const entries = getLabelledPictures(picture)
    .flatMap(
      option =>
        getClipOverlay(getPictureMediaId(option, clinicalMedia))?.labels ?? [],
    )
    .filter(({ text, name }) => text !== name)
    .map(({ text, name }) => `${text}: ${lowerFirstLetter(name)}`);
  if (entries.length === 0) {
    return null;
  }
  return (
    <AppText testID="lesson-label-key" variant="caption" tone="muted">
      {[...new Set(entries)].sort().join(' · ')}
    </AppText>
  );
}
