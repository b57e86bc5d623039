import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import tw from 'twrnc';
import { usePlatform } from '../../context/PlatformContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';

/** A muted loop that leaves other apps' audio playing, and pauses while its screen or the app is hidden. */
export function LoopingClip({ assetModule, isPaused, playbackRate, onError }) {
  const { Video } = usePlatform();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const source = useMemo(() => ({ uri: assetModule }), [assetModule]);
  return (
    <Video
      source={source}
      paused={isPaused || !isFocused || !isAppActive}
      rate={playbackRate}
      repeat
      muted
      disableFocus
      mixWithOthers="mix"
      preventsDisplaySleepDuringVideoPlayback={false}
      resizeMode="contain"
      onError={onError}
      style={tw`absolute inset-0`}
    />
  );
}
