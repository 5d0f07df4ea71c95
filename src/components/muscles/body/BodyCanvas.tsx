import { useIsFocused } from '@react-navigation/native';
import { Canvas } from '@react-three/fiber';
import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { NeutralToneMapping } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { BODY_ASSET_ID } from '@/data/bodyAsset';
import { describeError } from '@/utils/errors';

import { BodyLights } from './BodyLights';
import { BodyModel, type BodyModelProps } from './BodyModel';
import { createBodyCamera } from './bodyCamera';
import { extractBodyGeometries, type BodyGeometries } from './bodyGeometries';
import type { PickMuscle, ViewSize } from './bodyTypes';
import { pickMuscle } from './musclePicking';

const RENDERER_OPTIONS = { toneMapping: NeutralToneMapping, toneMappingExposure: 1.15 };

export interface BodyCanvasProps extends BodyModelProps {
  size: ViewSize;
  pickRef: Ref<PickMuscle>;
  /** Called when the model is loaded and the GL context exists. */
  onReady: () => void;
  onLoadError: (message: string) => void;
}

async function loadBodyGeometries(): Promise<BodyGeometries> {
  // Resolves a file URI without a network. On Android it copies the resource out of the APK.
  const asset = await Asset.fromModule(BODY_ASSET_ID).downloadAsync();
  const gltf = await new GLTFLoader().loadAsync(asset.localUri ?? asset.uri);
  return extractBodyGeometries(gltf.scene);
}

/** Draws the body on demand. Importing this module evaluates three. */
export function BodyCanvas({
  size,
  pickRef,
  onReady,
  onLoadError,
  ...modelProps
}: BodyCanvasProps): ReactElement | null {
  const isFocused = useIsFocused();
  const [camera] = useState(() => createBodyCamera());
  const [geometries, setGeometries] = useState<BodyGeometries | null>(null);

  useEffect(() => {
    loadBodyGeometries().then(setGeometries, (error: unknown) =>
      onLoadError(describeError(error, 'Its model couldn’t be loaded.')),
    );
  }, [onLoadError]);

  useImperativeHandle(
    pickRef,
    () => (point) =>
      geometries && pickMuscle(geometries, modelProps.rotation.getYaw(), size, point),
  );

  if (!geometries) return null;
  return (
    <Canvas
      camera={camera}
      gl={RENDERER_OPTIONS}
      frameloop={isFocused ? 'demand' : 'never'}
      onCreated={onReady}
    >
      <BodyLights />
      <BodyModel geometries={geometries} {...modelProps} />
    </Canvas>
  );
}
