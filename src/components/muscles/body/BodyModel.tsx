import { useFrame, useThree } from '@react-three/fiber';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Color, type Group } from 'three';

import { MUSCLES, type Muscle } from '@/models/muscle';
import { bodyColors } from '@/theme/bodyColors';

import type { BodyGeometries } from './bodyGeometries';
import type { BodyRotation } from './bodyRotation';
import { patchBodyShader } from './bodyShader';
import type { MuscleColoring } from './bodyTypes';
import { createFiberTexture } from './fiberTexture';

const SELECTED_EMISSION = 0.22;
/** Scales the linear colour of every muscle but the selected one. */
const UNSELECTED_BRIGHTNESS = 0.3;

export interface BodyModelProps {
  coloring: MuscleColoring;
  selectedMuscle: Muscle | null;
  rotation: BodyRotation;
}

export function BodyModel({
  geometries,
  coloring,
  selectedMuscle,
  rotation,
}: BodyModelProps & { geometries: BodyGeometries }): ReactElement {
  const groupRef = useRef<Group>(null);
  // Passed to the constructor, because the `map` prop would mark the linear texture as sRGB.
  const [fiberMaps] = useState(() => {
    const texture = createFiberTexture();
    return { map: texture, bumpMap: texture };
  });
  const invalidate = useThree((state) => state.invalidate);
  const frameloop = useThree((state) => state.frameloop);

  // Android recreates the GL context on each visit; undisposed geometry would retain its renderer.
  useEffect(
    () => () => {
      fiberMaps.map.dispose();
      for (const geometry of Object.values(geometries)) geometry.dispose();
    },
    [fiberMaps, geometries],
  );
  useEffect(() => rotation.subscribe(() => invalidate()), [rotation, invalidate]);
  // Requests made while the screen was hidden were dropped.
  useEffect(() => invalidate(), [frameloop, invalidate]);

  useFrame(() => {
    // Tested first, so that the last frame shows the final yaw.
    if (rotation.isAnimating()) invalidate();
    groupRef.current?.rotation.set(0, rotation.getYaw(), 0);
  });

  return (
    <group ref={groupRef}>
      <mesh geometry={geometries.body}>
        <meshStandardMaterial
          color={bodyColors.neutral}
          vertexColors
          roughness={0.58}
          metalness={0.05}
          onBeforeCompile={patchBodyShader}
        />
      </mesh>
      {MUSCLES.map((muscle) => {
        const color = coloring[muscle];
        const isSelected = muscle === selectedMuscle;
        const brightness = isSelected || selectedMuscle === null ? 1 : UNSELECTED_BRIGHTNESS;
        return (
          <mesh key={muscle} geometry={geometries[muscle]}>
            <meshStandardMaterial
              args={[fiberMaps]}
              color={new Color(color).multiplyScalar(brightness)}
              emissive={color}
              emissiveIntensity={isSelected ? SELECTED_EMISSION : 0}
              vertexColors
              roughness={0.44}
              metalness={0.05}
              bumpScale={1.3}
              onBeforeCompile={patchBodyShader}
            />
          </mesh>
        );
      })}
    </group>
  );
}
