import { readFileSync } from 'node:fs';

import { Group, Mesh, Raycaster, Vector2, Vector3 } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import { MUSCLES, type Muscle } from '@/models/muscle';

import { createBodyCamera } from '../bodyCamera';
import { extractBodyGeometries, type BodyGeometries } from '../bodyGeometries';
import { MUSCLE_VIEWS, VIEW_YAWS } from '../bodyRotation';
import type { ViewPoint } from '../bodyTypes';
import { pickMuscle } from '../musclePicking';

/** The canvas on a 320 × 568 phone, where the targets are smallest. */
const SIZE = { width: 288, height: 320 };
const camera = createBodyCamera(SIZE.width / SIZE.height);

/** A point on each muscle, in metres. */
const LANDMARKS: Record<Muscle, [x: number, y: number, z: number]> = {
  chest: [0.09, 1.4, 0.12],
  front_delts: [0.19, 1.45, 0.05],
  side_delts: [0.27, 1.43, -0.02],
  rear_delts: [0.2, 1.45, -0.08],
  biceps: [0.255, 1.27, 0.05],
  triceps: [0.26, 1.29, -0.08],
  forearms: [0.33, 1.08, 0.03],
  upper_back: [0.05, 1.42, -0.12],
  lats: [0.11, 1.24, -0.09],
  lower_back: [0.035, 1.08, -0.08],
  abs: [0.04, 1.2, 0.11],
  obliques: [0.115, 1.1, 0.06],
  glutes: [0.08, 0.92, -0.11],
  quads: [0.12, 0.75, 0.1],
  hamstrings: [0.12, 0.7, -0.08],
  adductors: [0.045, 0.82, 0.06],
  calves: [0.11, 0.38, -0.09],
  neck: [0.03, 1.55, 0.04],
};

let model: Group;
let geometries: BodyGeometries;

beforeAll(async () => {
  const bytes = new Uint8Array(readFileSync('assets/models/body.glb'));
  model = (await new GLTFLoader().parseAsync(bytes.buffer, '')).scene;
  geometries = extractBodyGeometries(model);
});

function projectPoint(position: [number, number, number], yaw = 0): ViewPoint {
  const { x, y } = new Vector3(...position).applyAxisAngle(model.up, yaw).project(camera);
  return { x: ((1 + x) * SIZE.width) / 2, y: ((1 - y) * SIZE.height) / 2 };
}

/** Casts one ray at the whole front view, without culling or fallback. */
function findMeshName({ x, y }: ViewPoint): string | undefined {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(new Vector2((2 * x) / SIZE.width - 1, 1 - (2 * y) / SIZE.height), camera);
  return raycaster.intersectObject(model)[0]?.object.name;
}

test.each(MUSCLES)('a tap selects %s in the view that the list turns to', (muscle) => {
  const yaw = VIEW_YAWS[MUSCLE_VIEWS[muscle]];
  expect(pickMuscle(geometries, yaw, SIZE, projectPoint(LANDMARKS[muscle], yaw))).toBe(muscle);
});

test('a tap in the groove between the abdominals selects them', () => {
  const point = projectPoint([0, 1.2, 0.1]);
  expect(findMeshName(point)).toBe('body');
  expect(pickMuscle(geometries, 0, SIZE, point)).toBe('abs');
});

test('a tap on the face selects nothing', () => {
  expect(pickMuscle(geometries, 0, SIZE, projectPoint([0, 1.73, 0.1]))).toBeNull();
});

test('a tap beside the body selects nothing', () => {
  expect(pickMuscle(geometries, 0, SIZE, { x: 10, y: 200 })).toBeNull();
});

test('a model without one of the muscles is refused by name', () => {
  const body = Object.assign(new Mesh(), { name: 'body' });
  expect(() => extractBodyGeometries(new Group().add(body))).toThrow('no mesh named "chest"');
});
