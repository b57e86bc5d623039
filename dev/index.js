import { registerRootComponent } from 'expo';
import { PreviewRoot } from './preview/PreviewRoot';

// Otherwise a sideways drag can trigger the browser's back gesture.
document.documentElement.style.overscrollBehavior = 'none';

// react-native-video's web build ignores the promise of play(), which rejects if the clip is paused or removed first.
window.addEventListener('unhandledrejection', event => {
  if (event.reason?.name === 'AbortError') {
    event.preventDefault();
  }
});

registerRootComponent(PreviewRoot);
