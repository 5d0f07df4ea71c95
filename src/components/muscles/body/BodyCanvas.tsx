import { Spinner } from '@gluestack-ui/themed';
import { useIsFocused } from '@react-navigation/native';
import { Canvas } from '@react-three/fiber';
import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { NeutralToneMapping } from 'three';

import { colors } from '@/theme/tokens';
import { describeError } from '@/utils/errors';

import { BodyLights } from './BodyLights';
import { BodyModel, type BodyModelProps } from './BodyModel';
import { createBodyCamera } from './bodyCamera';
import type { BodyGeometries } from './bodyGeometries';
import type { PickMuscle, ViewSize } from './bodyTypes';
import { loadBodyGeometries } from './loadBodyGeometries';
import { pickMuscle } from './musclePicking';

const RENDERER_OPTIONS = { toneMapping: NeutralToneMapping, toneMappingExposure: 1.15 };
/** expo-gl has no event for a context that it fails to create. */
const START_TIMEOUT_MS = 15_000;

export interface BodyCanvasProps extends BodyModelProps {
  size: ViewSize;
  pickRef: Ref<PickMuscle>;
  /** Receives the cause if the model fails to load or GL times out. Must have a stable identity. */
  onError: (message: string) => void;
}

/** Draws the body on demand. Importing this module evaluates three. */
export function BodyCanvas({
  size,
  pickRef,
  onError,
  ...modelProps
}: BodyCanvasProps): ReactElement {
  const isFocused = useIsFocused();
  const [camera] = useState(() => createBodyCamera());
  const [geometries, setGeometries] = useState<BodyGeometries | null>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    loadBodyGeometries().then(setGeometries, (error: unknown) =>
      onError(describeError(error, 'Its model couldn’t be loaded.')),
    );
  }, [onError]);

  useEffect(() => {
    // Android creates no context for a hidden screen, so only focused time counts.
    if (isReady || !isFocused) return undefined;
    const timer = setTimeout(() => onError('It took too long to start.'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, isFocused, onError]);

  useImperativeHandle(
    pickRef,
    () => (point) =>
      geometries && pickMuscle(geometries, modelProps.rotation.getYaw(), size, point),
  );

  return (
    <>
      {geometries && (
        <Canvas
          camera={camera}
          gl={RENDERER_OPTIONS}
          frameloop={isFocused ? 'demand' : 'never'}
          onCreated={() => setIsReady(true)}
        >
          <BodyLights />
          <BodyModel geometries={geometries} {...modelProps} />
        </Canvas>
      )}
      {!isReady && (
        <Spinner
          size="large"
          color={colors.accent}
          aria-label="Drawing the body"
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
