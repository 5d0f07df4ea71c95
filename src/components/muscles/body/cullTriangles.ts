import { BufferGeometry, Vector3, type Box2, type Matrix4 } from 'three';

/** Returns one bit for each side of `region` that the point lies beyond (Cohen–Sutherland). */
function getOutcode({ x, y }: Vector3, { min, max }: Box2): number {
  return (x < min.x ? 1 : 0) | (x > max.x ? 2 : 0) | (y < min.y ? 4 : 0) | (y > max.y ? 8 : 0);
}

/**
 * Returns the triangles of `geometry` that can overlap `region`, which is in the normalised device
 * coordinates of `modelViewProjection`. The result shares the positions and bounds of `geometry`.
 */
export function cullTriangles(
  geometry: BufferGeometry,
  modelViewProjection: Matrix4,
  region: Box2,
): BufferGeometry {
  const positions = geometry.getAttribute('position');
  const outcodes = new Uint8Array(positions.count);
  const vertex = new Vector3();
  for (let index = 0; index < outcodes.length; index += 1) {
    vertex.fromBufferAttribute(positions, index).applyMatrix4(modelViewProjection);
    outcodes[index] = getOutcode(vertex, region);
  }

  const indices = geometry.index?.array ?? [];
  const keptIndices: number[] = [];
  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = indices[offset] ?? 0;
    const b = indices[offset + 1] ?? 0;
    const c = indices[offset + 2] ?? 0;
    const sharedOutcode = (outcodes[a] ?? 0) & (outcodes[b] ?? 0) & (outcodes[c] ?? 0);
    if (sharedOutcode === 0) keptIndices.push(a, b, c);
  }

  const culled = new BufferGeometry().setAttribute('position', positions).setIndex(keptIndices);
  culled.boundingSphere = geometry.boundingSphere;
  return culled;
}
