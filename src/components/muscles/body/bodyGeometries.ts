import { Mesh, type BufferGeometry, type Object3D } from 'three';

import { MUSCLES, type Muscle } from '@/models/muscle';
import { mapToRecord } from '@/utils/collections';

/** `body` is everything that belongs to no muscle, including the grooves between muscles. */
type BodyPart = Muscle | 'body';
export const BODY_PARTS: readonly BodyPart[] = ['body', ...MUSCLES];

export type BodyGeometries = Record<BodyPart, BufferGeometry>;

export function extractBodyGeometries(model: Object3D): BodyGeometries {
  return mapToRecord(BODY_PARTS, (part) => {
    const mesh = model.getObjectByName(part);
    if (!(mesh instanceof Mesh)) throw new Error(`body.glb has no mesh named "${part}"`);
    return mesh.geometry;
  });
}
