import { Asset } from 'expo-asset';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { BODY_ASSET_ID } from '@/data/bodyAsset';

import { extractBodyGeometries, type BodyGeometries } from './bodyGeometries';

/** Uses no network in a release build, where the asset resolves to a `file:` URI. */
export async function loadBodyGeometries(): Promise<BodyGeometries> {
  // On Android this copies the resource out of the APK.
  const asset = await Asset.fromModule(BODY_ASSET_ID).downloadAsync();
  // Expo's fetch returns the bytes natively; three's own loader would decode base64 in JavaScript.
  const response = await fetch(asset.localUri ?? asset.uri);
  if (!response.ok) throw new Error(`Reading body.glb failed with status ${response.status}`);
  const gltf = await new GLTFLoader().parseAsync(await response.arrayBuffer(), '');
  return extractBodyGeometries(gltf.scene);
}
