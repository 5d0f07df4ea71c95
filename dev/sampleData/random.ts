/** Returns a repeatable value from 0 to 1 for each pair of `stream` and `index`. */
function getUniform(stream: number, index: number): number {
  const value = Math.sin(stream * 127.1 + index * 311.7) * 43_758.5453;
  return value - Math.floor(value);
}

/** Returns repeatable, roughly normal noise with mean 0 and standard deviation `sd`. */
export function getNoise(stream: number, index: number, sd: number): number {
  const sum =
    getUniform(stream, index) + getUniform(stream + 0.3, index) + getUniform(stream + 0.7, index);
  return (sum - 1.5) * 2 * sd;
}
