import { createAppAsset } from './createAppAsset';
import { ILLUSTRATION_FILES } from './illustrationFiles';

export const MODEL_ASSETS = [
  createAppAsset({
    id: 'mannequin-model',
    type: 'model',
    title: 'Mannequin, ribs and probe',
    file: 'assets/models/mannequin.glb',
    source: require('../../../assets/models/mannequin.glb'),
    changes: 'Generated from the simulator’s anatomy.',
  }),
  createAppAsset({
    id: 'heart-model',
    type: 'model',
    title: '3D heart and great vessels',
    file: 'assets/models/heart.glb',
    source: require('../../../assets/models/heart.glb'),
    changes: 'Generated from the simulator’s anatomy.',
  }),
];

export const ILLUSTRATION_ASSETS = ILLUSTRATION_FILES.map(file =>
  createAppAsset({ ...file, changes: 'Rendered from the app’s 3D models.' }),
);
