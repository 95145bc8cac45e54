/** Metro resolves an imported audio file to an asset module. */
declare module '*.m4a' {
  const assetModule: number;
  export default assetModule;
}
