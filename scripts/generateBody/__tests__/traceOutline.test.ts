import type { ControlPoint, Panel } from '../anatomy/types';
import { getDotProduct, subtractVectors } from '../math/vector';
import { traceOutline } from '../stages/traceOutline';

const CHEST_OUTLINE: ControlPoint[] = [
  ['front', 3, 134],
  ['front', 11, 134],
  ['front', 7, 143],
];

function createPanel(outline: ControlPoint[]): Panel {
  return { name: 'sample', muscle: 'chest', height: 1, falloff: 1, outline };
}

describe('traceOutline', () => {
  it.each([
    ['counterclockwise', CHEST_OUTLINE],
    ['clockwise', [...CHEST_OUTLINE].reverse()],
  ])('orients the segments of a %s outline toward its center', (_, outline) => {
    const { segments, center } = traceOutline(createPanel(outline));

    const signs = segments.map(({ start, inward }) =>
      Math.sign(getDotProduct(inward, subtractVectors(center, start))),
    );

    expect(new Set(signs)).toEqual(new Set([1]));
  });

  it('names the ray and the panel when a control point misses the body', () => {
    const panel = createPanel([...CHEST_OUTLINE, ['front', 40, 170]]);

    expect(() => traceOutline(panel)).toThrow('Ray [front, 40, 170] of panel "sample" misses');
  });
});
