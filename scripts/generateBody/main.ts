import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import loadManifold from 'manifold-3d';

import { PANELS } from './anatomy/panels';
import { getBodyDistance } from './field/body';
import { applyRelief } from './stages/applyRelief';
import { assembleMeshes } from './stages/assembleMeshes';
import { bakeAttributes } from './stages/bakeAttributes';
import { clipPanels } from './stages/clipPanels';
import { computePanelFields } from './stages/computePanelFields';
import { encodeGlb } from './stages/encodeGlb';
import { extractSurface } from './stages/extractSurface';
import { relaxSurface } from './stages/relaxSurface';
import { simplifyRegions } from './stages/simplifyRegions';
import { traceOutline } from './stages/traceOutline';
import { validateAsset } from './stages/validateAsset';

const OUTPUT_PATH = 'assets/models/body.glb';

const manifold = await loadManifold();
manifold.setup();

const outlines = PANELS.map(traceOutline);
const surface = relaxSurface(getBodyDistance, extractSurface(manifold, getBodyDistance));
const regions = clipPanels(surface, computePanelFields(surface, outlines));
const simplified = await simplifyRegions(regions.map(applyRelief));
const meshes = assembleMeshes(simplified.map((region) => bakeAttributes(getBodyDistance, region)));
const glb = await encodeGlb(meshes);

const triangles = meshes.flatMap((mesh) => mesh.triangles);
validateAsset(triangles, glb.byteLength);
await writeFile(new URL(`../../${OUTPUT_PATH}`, import.meta.url), glb);

console.log(
  `${OUTPUT_PATH}: ${meshes.length} meshes, ${triangles.length} triangles, ${glb.byteLength} bytes`,
);
console.log(`SHA-256 ${createHash('sha256').update(glb).digest('hex')}`);
