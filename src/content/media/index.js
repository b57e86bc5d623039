import { parseContentList } from '../parseContentList';
import clinicalManifest from './clinicalManifest.json';
import { INTERFACE_ASSETS } from './interfaceAssets';
import { mediaAssetSchema } from './mediaAssetSchema';
import { ILLUSTRATION_ASSETS, MODEL_ASSETS } from './modelAssets';
import { OVERLAY_ASSETS } from './overlayAssets';
import { SIMULATED_ASSETS } from './simulatedAssets';

export { createAppAsset } from './createAppAsset';

export const MEDIA_ASSETS = parseContentList(mediaAssetSchema, [
  ...clinicalManifest.map(entry => ({
    ...entry,
    appAuthored: false,
    isClinical: true,
  })),
  ...INTERFACE_ASSETS,
  ...SIMULATED_ASSETS,
  ...OVERLAY_ASSETS,
  ...MODEL_ASSETS,
  ...ILLUSTRATION_ASSETS,
]);

const assetsById = new Map(MEDIA_ASSETS.map(asset => [asset.id, asset]));

export function getMediaAsset(assetId) {
  return assetsById.get(assetId);
}

/** Returns the asset module to hand to Image or Video, or undefined if the file is not bundled. */
export function getMediaSource(asset, clinicalMedia) {
  return asset.isClinical ? clinicalMedia[asset.file] : asset.source;
}

/** False for an unknown `assetId`, and for a clinical file that has not been imported. */
export function isMediaBundled(assetId, clinicalMedia) {
  const asset = getMediaAsset(assetId);
  return Boolean(asset && getMediaSource(asset, clinicalMedia));
}

export function getCreditLine({ appAuthored, creator, licence }) {
  return appAuthored ? `Made by ${creator}` : `${creator} · ${licence}`;
}
