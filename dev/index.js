import { registerRootComponent } from 'expo';
import { PreviewRoot } from './preview/PreviewRoot';

// Otherwise a sideways drag can trigger the browser's back gesture.
document.documentElement.style.overscrollBehavior = 'none';

registerRootComponent(PreviewRoot);
