import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState } from 'react';
import { EmptyState } from '../../src/components/EmptyState';

const STALLED_PROGRESS = 0.3;

/**
 * Creates a stand-in for the web view that makes no request. Each load asks `getOutcome()` for
 * 'success', 'error', 'timeout' or 'crash'; a timeout reports some progress and never finishes,
 * and a crash throws while rendering.
 */
export function createFakePageLoader(getOutcome) {
  return function FakePageLoader({ url, onProgress, onLoad, onError }) {
    const [outcome] = useState(getOutcome);

    useEffect(() => {
      onProgress(STALLED_PROGRESS);
      if (outcome === 'success') {
        onLoad();
      } else if (outcome === 'error') {
        onError();
      }
    }, [outcome, onProgress, onLoad, onError]);

    if (outcome === 'crash') {
      throw new Error("FakePageLoader throws because outcome is 'crash'.");
    }
    return outcome === 'success' ? (
      <EmptyState
        testID="fake-source-page"
        icon={Globe}
        title="The phone app shows this page here"
        message={url}
      />
    ) : null;
  };
}
