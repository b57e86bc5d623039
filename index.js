// This import must stay first.
import './src/platform/processPolyfill';

import { registerRootComponent } from 'expo';
import App from './App';
import { nativePlatform } from './src/platform/nativePlatform';

registerRootComponent(() => <App platform={nativePlatform} />);
