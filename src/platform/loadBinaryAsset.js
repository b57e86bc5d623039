import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled asset. In a release build, downloadAsync only resolves a local file. */
export async function loadBinaryAsset(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).arrayBuffer();
}
