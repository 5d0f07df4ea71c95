import type { ReactElement } from 'react';

import type { BodyCanvasProps } from './BodyCanvas';

/** Defers the evaluation of three from launch to the first render of the body. */
export function LazyBodyCanvas(props: BodyCanvasProps): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` splits the bundle.
  const { BodyCanvas }: typeof import('./BodyCanvas') = require('./BodyCanvas');
  return <BodyCanvas {...props} />;
}
