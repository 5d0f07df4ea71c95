declare module '*.glb' {
  /** Metro's reference to the bundled file. */
  const assetId: number;
  export default assetId;
}
