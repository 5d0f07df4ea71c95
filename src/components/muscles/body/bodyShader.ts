import type { WebGLProgramParametersWithUniforms } from 'three';

// `vColor.r` is the baked occlusion.
const FRESNEL_EMISSION = `
  float fresnel = pow(1.0 - saturate(dot(nonPerturbedNormal, normalize(vViewPosition))), 3.0);
  totalEmissiveRadiance +=
    mix(diffuse, vec3(0.55, 0.72, 1.0), 0.45) * fresnel * 0.45 * vColor.r * vColor.r;`;

const SPECULAR_OCCLUSION = `
  reflectedLight.directSpecular *= vColor.r;`;

/** Adds a rim that separates the figure from the dark page, and keeps the grooves matt. */
export function patchBodyShader(shader: WebGLProgramParametersWithUniforms): void {
  shader.fragmentShader = shader.fragmentShader
    .replace('#include <emissivemap_fragment>', `$&${FRESNEL_EMISSION}`)
    .replace('#include <aomap_fragment>', `$&${SPECULAR_OCCLUSION}`);
}
