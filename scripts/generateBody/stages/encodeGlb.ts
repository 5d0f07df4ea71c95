import {
  type Accessor,
  Document,
  type GLTF,
  NodeIO,
  type Primitive,
  type TypedArray,
} from '@gltf-transform/core';
import { KHRMeshQuantization } from '@gltf-transform/extensions';

import { scaleVector } from '../math/vector';
import { toIndexed } from '../mesh';
import type { NamedMesh } from './assembleMeshes';

const METERS_PER_CENTIMETER = 0.01;
const INT16_MAX = 32_767;
const UINT16_MAX = 65_535;
const UINT8_MAX = 255;

function quantizeValues(values: readonly number[], maximum: number): number[] {
  return values.map((value) => Math.round(value * maximum));
}

function createPrimitive(document: Document, { triangles }: NamedMesh): Primitive {
  const createAccessor = (type: GLTF.AccessorType, array: TypedArray): Accessor =>
    document.createAccessor().setType(type).setArray(array);
  const createNormalizedAccessor = (type: GLTF.AccessorType, array: TypedArray): Accessor =>
    createAccessor(type, array).setNormalized(true);

  const { vertices, indices } = toIndexed(triangles);
  const positions = new Float32Array(
    vertices.flatMap(({ position }) => scaleVector(position, METERS_PER_CENTIMETER)),
  );
  const normals = new Int16Array(
    vertices.flatMap(({ normal }) => quantizeValues(normal, INT16_MAX)),
  );
  const colors = new Uint8Array(
    vertices.flatMap(({ gray }) => quantizeValues([gray, gray, gray], UINT8_MAX)),
  );
  const uvs = new Uint16Array(vertices.flatMap(({ uv }) => quantizeValues(uv ?? [], UINT16_MAX)));

  const primitive = document
    .createPrimitive()
    .setIndices(createAccessor('SCALAR', new Uint16Array(indices)))
    .setAttribute('POSITION', createAccessor('VEC3', positions))
    .setAttribute('NORMAL', createNormalizedAccessor('VEC3', normals))
    .setAttribute('COLOR_0', createNormalizedAccessor('VEC3', colors));
  if (uvs.length > 0) primitive.setAttribute('TEXCOORD_0', createNormalizedAccessor('VEC2', uvs));
  return primitive;
}

export function encodeGlb(meshes: readonly NamedMesh[]): Promise<Uint8Array> {
  const document = new Document();
  document.createBuffer();
  // Allows 16-bit normals. The GPU reads them directly, so no decoder is involved.
  document.createExtension(KHRMeshQuantization).setRequired(true);
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  for (const mesh of meshes) {
    const gltfMesh = document.createMesh(mesh.name).addPrimitive(createPrimitive(document, mesh));
    scene.addChild(document.createNode(mesh.name).setMesh(gltfMesh));
  }
  return new NodeIO().registerExtensions([KHRMeshQuantization]).writeBinary(document);
}
