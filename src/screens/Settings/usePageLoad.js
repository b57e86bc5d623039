import { useEffect, useMemo, useState } from 'react';
import { isWebUrl } from '../../utils/webUrl';

const PAGE_TIMEOUT_MS = 20_000;

/** Tracks the load of `url`: `status` is 'loading', 'loaded' or 'failed'. */
export function usePageLoad(url) {
  const [status, setStatus] = useState('loading');
  const [progress, setProgress] = useState(0);
  const [currentUrl, setCurrentUrl] = useState(url);

  // Each report of progress restarts the timeout, so a slow connection is not cut off.
  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('failed'), PAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, progress]);

  const loaderCallbacks = useMemo(
    () => ({
      onProgress: setProgress,
      onNavigate: nextUrl => isWebUrl(nextUrl) && setCurrentUrl(nextUrl),
      // A web view also reports that it has loaded its own error page.
      onLoad: () =>
        setStatus(previousStatus =>
          previousStatus === 'failed' ? 'failed' : 'loaded',
        ),
      onError: () => setStatus('failed'),
    }),
    [],
  );

  function retryLoad() {
    setProgress(0);
    setCurrentUrl(url);
    setStatus('loading');
  }

  return { status, progress, currentUrl, loaderCallbacks, retryLoad };
}
