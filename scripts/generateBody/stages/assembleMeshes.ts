import { MUSCLES } from '@/models/muscle';

import { normalizeVector, type Vector } from '../math/vector';
import { type BakedVertex, mapVertices, type Region, type Triangle } from '../mesh';

const NEUTRAL_MESH_NAME = 'body';

export interface NamedMesh {
  name: string;
  triangles: Triangle<BakedVertex>[];
}

function isOnMidline(vertex: BakedVertex): boolean {
  return vertex.position[0] === 0;
}

function alignWithMidline(vertex: BakedVertex): BakedVertex {
  return { ...vertex, normal: normalizeVector([0, vertex.normal[1], vertex.normal[2]]) };
}

function reflectVector([x, y, z]: Vector): Vector {
  return [-x, y, z];
}

function reflectVertex(vertex: BakedVertex): BakedVertex {
  return {
    ...vertex,
    position: reflectVector(vertex.position),
    normal: reflectVector(vertex.normal),
  };
}

/** Returns both halves, which share their midline vertices. */
function mirrorTriangles(triangles: readonly Triangle<BakedVertex>[]): Triangle<BakedVertex>[] {
  // Simplification can flatten a triangle into the plane x = 0, where it would meet its reflection.
  const lateralTriangles = triangles.filter((triangle) => !triangle.every(isOnMidline));
  const left = mapVertices(lateralTriangles, (vertex) =>
    isOnMidline(vertex) ? alignWithMidline(vertex) : vertex,
  );
  const right = mapVertices(left, (vertex) =>
    isOnMidline(vertex) ? vertex : reflectVertex(vertex),
  );
  // Reflection turns a triangle inside out, so its winding is reversed.
  return [...left, ...right.map(([a, b, c]) => [a, c, b] as const)];
}

/** Merges the half-body `regions` into one two-sided mesh per muscle group, plus the neutral one. */
export function assembleMeshes(regions: readonly Region<BakedVertex>[]): NamedMesh[] {
  return [NEUTRAL_MESH_NAME, ...MUSCLES].map((name) => {
    const triangles = regions
      .filter(({ panel }) => (panel?.muscle ?? NEUTRAL_MESH_NAME) === name)
      .flatMap((region) => region.triangles);
    if (triangles.length === 0) throw new Error(`Mesh "${name}" has no triangles.`);
    return { name, triangles: mirrorTriangles(triangles) };
  });
}
