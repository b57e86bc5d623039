import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { AssetCredit } from '../../../components/media/AssetCredit';
import { Notice } from '../../../components/Notice';
import { getMediaAsset, MEDIA_ASSETS } from '../../../content/media';
import { ANATOMY_SOURCES } from '../../../content/media/anatomySources';
import { getOverlayId } from '../../../content/views/mediaIds';
import { useTheme } from '../../../context/ThemeContext';
import { useReferenceMedia } from '../compare/useReferenceMedia';
import { useLabSelector } from '../session/LabSessionContext';

const SIMULATOR_ASSETS = [
  ...MEDIA_ASSETS.filter(({ type }) => type === 'model'),
  ...ANATOMY_SOURCES,
];

/** The info button, and its sheet of credits for what is on screen. */
export function CreditsButton() {
  const { styles } = useTheme();
  const isComparing = useLabSelector(state => state.isComparing);
  const { mediaId } = useReferenceMedia();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const referenceAssets = isComparing
    ? [mediaId, getOverlayId(mediaId)].map(getMediaAsset).filter(Boolean)
    : [];

  return (
    <>
      <IconButton
        testID="lab-info"
        icon={Info}
        accessibilityLabel="Credits"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title="Credits" onClose={closeSheet}>
        <View style={tw`gap-3`}>
          <Notice message="The live image is simulated from a model heart. It is not a patient’s scan, and no clinician has reviewed it." />
          {[...referenceAssets, ...SIMULATOR_ASSETS].map(asset => (
            <AssetCredit
              key={asset.id}
              testID={`credit-${asset.id}`}
              asset={asset}
              onOpenPage={closeSheet}
              style={[styles.well, tw`p-3`]}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
