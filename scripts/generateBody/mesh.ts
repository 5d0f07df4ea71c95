import type { Panel } from './anatomy/types';
import { getItem, getOrCreate } from './collections';
import type { Vector } from './math/vector';

/** Counterclockwise from outside. Adjacent triangles share vertex objects. */
export type Triangle<Vertex> = readonly [Vertex, Vertex, Vertex];

export type Edge<Vertex> = readonly [Vertex, Vertex];

/** A point of the smooth surface, before any relief. */
export interface SurfaceVertex {
  position: Vector;
  normal: Vector;
}

export interface ReliefVertex extends SurfaceVertex {
  base: SurfaceVertex;
  /** Gray level from 0 to 1, darkest in the grooves. */
  shade: number;
}

export interface BakedVertex extends SurfaceVertex {
  /** Shade multiplied by ambient occlusion. */
  gray: number;
  /** Null on the neutral body, which has no texture. */
  uv: readonly [u: number, v: number] | null;
}

/** The triangles of one panel, or of the neutral body when `panel` is null. */
export interface Region<Vertex> {
  panel: Panel | null;
  triangles: Triangle<Vertex>[];
}

export function listVertices<Vertex>(triangles: readonly Triangle<Vertex>[]): Vertex[] {
  return [...new Set(triangles.flat())];
}

export function listEdges<Vertex>([a, b, c]: Triangle<Vertex>): Edge<Vertex>[] {
  return [
    [a, b],
    [b, c],
    [c, a],
  ];
}

export function findNeighbors<Vertex>(
  triangles: readonly Triangle<Vertex>[],
): Map<Vertex, Set<Vertex>> {
  const neighbors = new Map<Vertex, Set<Vertex>>();
  for (const [start, end] of triangles.flatMap(listEdges)) {
    getOrCreate(neighbors, start, () => new Set()).add(end);
    getOrCreate(neighbors, end, () => new Set()).add(start);
  }
  return neighbors;
}

/** Calls `convertVertex` once per distinct vertex, so shared vertices stay shared. */
export function mapVertices<Source, Target>(
  triangles: readonly Triangle<Source>[],
  convertVertex: (vertex: Source) => Target,
): Triangle<Target>[] {
  const converted = new Map<Source, Target>();
  const getTarget = (vertex: Source): Target =>
    getOrCreate(converted, vertex, () => convertVertex(vertex));
  return triangles.map(([a, b, c]) => [getTarget(a), getTarget(b), getTarget(c)]);
}

export function toIndexed<Vertex>(triangles: readonly Triangle<Vertex>[]): {
  vertices: Vertex[];
  indices: number[];
} {
  const vertices: Vertex[] = [];
  const indices = mapVertices(triangles, (vertex) => vertices.push(vertex) - 1).flat();
  return { vertices, indices };
}

export function fromIndexed<Vertex>(
  vertices: readonly Vertex[],
  indices: ArrayLike<number>,
): Triangle<Vertex>[] {
  const getVertex = (offset: number): Vertex => getItem(vertices, getItem(indices, offset));
  return Array.from({ length: indices.length / 3 }, (_, index) => [
    getVertex(3 * index),
    getVertex(3 * index + 1),
    getVertex(3 * index + 2),
  ]);
}
