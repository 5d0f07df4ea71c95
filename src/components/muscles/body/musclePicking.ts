import { Box2, Matrix4, Mesh, Raycaster, Vector2 } from 'three';

import { MUSCLES, type Muscle } from '@/models/muscle';

import { createBodyCamera } from './bodyCamera';
import { BODY_PARTS, type BodyGeometries } from './bodyGeometries';
import type { ViewPoint, ViewSize } from './bodyTypes';
import { cullTriangles } from './cullTriangles';

/** In points: the first radius exceeds a groove, and the second tolerates an imprecise touch. */
const RING_RADII = [3, 9];
/** An odd count keeps most rays off the midline, which is one long groove. */
const RAYS_PER_RING = 5;

/** The touch itself, then each ring around it. */
const RAY_OFFSETS: readonly ViewPoint[] = [
  { x: 0, y: 0 },
  ...RING_RADII.flatMap((radius) =>
    Array.from({ length: RAYS_PER_RING }, (_, index) => {
      const angle = (2 * Math.PI * index) / RAYS_PER_RING;
      return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    }),
  ),
];

/** Returns the visible muscle at or near `point`, for the body at `yaw` in a canvas of `size`. */
export function pickMuscle(
  geometries: BodyGeometries,
  yaw: number,
  size: ViewSize,
  point: ViewPoint,
): Muscle | null {
  const rayTargets = RAY_OFFSETS.map(
    (offset) =>
      new Vector2(
        (2 * (point.x + offset.x)) / size.width - 1,
        1 - (2 * (point.y + offset.y)) / size.height,
      ),
  );
  const camera = createBodyCamera(size.width / size.height);
  const modelMatrix = new Matrix4().makeRotationY(yaw);
  const modelViewProjection = camera.projectionMatrix
    .clone()
    .multiply(camera.matrixWorldInverse)
    .multiply(modelMatrix);

  // Without a JIT, one culling pass is much faster than testing every triangle against each ray.
  const region = new Box2().setFromPoints(rayTargets);
  const meshes = BODY_PARTS.map((part) => {
    const mesh = new Mesh(cullTriangles(geometries[part], modelViewProjection, region));
    mesh.name = part;
    mesh.matrixWorld.copy(modelMatrix);
    return mesh;
  });

  const raycaster = new Raycaster();
  for (const target of rayTargets) {
    raycaster.setFromCamera(target, camera);
    const [nearestHit] = raycaster.intersectObjects(meshes);
    const muscle = MUSCLES.find((name) => name === nearestHit?.object.name);
    if (muscle) return muscle;
  }
  return null;
}
