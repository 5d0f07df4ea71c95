import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Box3, Mesh, Vector3 } from 'three';
import { type GLTF, GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { MUSCLES } from '@/models/muscle';

const bytes = readFileSync(join(__dirname, '../../../assets/models/body.glb'));

let gltf: GLTF;
let meshes: Mesh[];

beforeAll(async () => {
  gltf = await new GLTFLoader().parseAsync(new Uint8Array(bytes).buffer, '');
  meshes = gltf.scene.children.filter((child) => child instanceof Mesh);
});

function listTriangles({ geometry }: Mesh): Vector3[][] {
  const positions = geometry.getAttribute('position');
  const corners = Array.from(geometry.index!.array, (index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
  return Array.from({ length: corners.length / 3 }, (_, index) =>
    corners.slice(3 * index, 3 * index + 3),
  );
}

function countDirectedEdges(triangles: Vector3[][]): Map<string, number> {
  const edgeCounts = new Map<string, number>();
  for (const triangle of triangles) {
    const [a, b, c] = triangle.map((corner) => corner.toArray().join());
    for (const edge of [`${a} ${b}`, `${b} ${c}`, `${c} ${a}`]) {
      edgeCounts.set(edge, (edgeCounts.get(edge) ?? 0) + 1);
    }
  }
  return edgeCounts;
}

function reverseEdge(edge: string): string {
  return edge.split(' ').reverse().join(' ');
}

describe('body.glb', () => {
  it('has one mesh for each muscle group and one for the neutral body', () => {
    expect(meshes.map((mesh) => mesh.name).sort()).toEqual([...MUSCLES, 'body'].sort());
  });

  it('has at most 40,000 triangles', () => {
    expect(meshes.flatMap(listTriangles).length).toBeLessThanOrEqual(40_000);
  });

  it('is at most 1 MB', () => {
    expect(bytes.byteLength).toBeLessThanOrEqual(1_000_000);
  });

  it('uses no extension that needs a decoder', () => {
    expect(gltf.parser.json.extensionsUsed).toEqual(['KHR_mesh_quantization']);
  });

  it('is closed: each directed edge has exactly one opposite edge', () => {
    const edgeCounts = countDirectedEdges(meshes.flatMap(listTriangles));

    const oppositeCounts = [...edgeCounts.keys()].map((edge) => edgeCounts.get(reverseEdge(edge)));

    expect(new Set(oppositeCounts)).toEqual(new Set([1]));
  });

  it('winds its triangles outward', () => {
    const signedVolume = meshes
      .flatMap(listTriangles)
      .reduce((sum, [a, b, c]) => sum + a.dot(b.clone().cross(c)) / 6, 0);

    expect(signedVolume).toBeGreaterThan(0);
  });

  it('spans y from 0 to 1.83 meters', () => {
    const bounds = new Box3().setFromObject(gltf.scene);

    expect([bounds.min.y, bounds.max.y]).toEqual([expect.closeTo(0), expect.closeTo(1.83)]);
  });

  it('has texture coordinates on every muscle mesh', () => {
    const texturedMeshes = meshes.filter((mesh) => mesh.geometry.hasAttribute('uv'));

    expect(texturedMeshes.map((mesh) => mesh.name)).toEqual(MUSCLES);
  });
});
