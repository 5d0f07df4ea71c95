import '@/platform/polyfills';

// `require` selects three's CommonJS entry, which @react-three/fiber loads on a phone and which is
// the one that calls a Node API.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { Vector2 }: typeof import('three') = require('three');

Object.assign(globalThis, { threeProbeResult: new Vector2(3, 4).length() });
