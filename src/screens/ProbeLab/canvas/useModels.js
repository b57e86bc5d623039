import { useEffect, useState } from 'react';
import { MODEL_ASSETS } from '../../../content/media/modelAssets';
import { usePlatform } from '../../../context/PlatformContext';
import { parseModels } from '../../../simulator/scene/parseModels';

// Outlives the Canvas, which is remounted on every return to the lab.
const modelsByLoader = new WeakMap();

async function loadModels(loadBinaryAsset) {
  const arrayBuffers = await Promise.all(
    MODEL_ASSETS.map(({ source }) => loadBinaryAsset(source)),
  );
  modelsByLoader.set(loadBinaryAsset, await parseModels(arrayBuffers));
  return modelsByLoader.get(loadBinaryAsset);
}

/** Returns the geometries by mesh name, or undefined while they load. */
export function useModels(onError) {
  const { loadBinaryAsset } = usePlatform();
  const [models, setModels] = useState(modelsByLoader.get(loadBinaryAsset));

  useEffect(() => {
    if (!models) {
      loadModels(loadBinaryAsset).then(setModels, onError);
    }
  }, [models, loadBinaryAsset, onError]);

  return models;
}
