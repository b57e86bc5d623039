import { createAppAsset } from './createAppAsset';

export const INTERFACE_ASSETS = [
  {
    id: 'inter-font',
    type: 'font',
    title: 'Inter typeface',
    file: 'assets/fonts/',
    creator: 'The Inter Project Authors',
    licence: 'SIL Open Font License 1.1',
    changes: 'Four weights, unchanged apart from their file names.',
    sourceUrl: 'https://github.com/rsms/inter',
    appAuthored: false,
  },
  {
    id: 'lucide-icons',
    type: 'icon',
    title: 'Lucide icons',
    file: 'node_modules/lucide-react-native/',
    creator: 'Lucide Icons and Contributors',
    licence: 'ISC',
    changes: 'Drawn in the app’s colours.',
    sourceUrl: 'https://lucide.dev',
    appAuthored: false,
  },
  createAppAsset({
    id: 'app-icon',
    type: 'icon',
    title: 'App icon and launch screen',
    file: 'src/theme/logo.js',
    changes: 'Drawn for this app.',
  }),
];
