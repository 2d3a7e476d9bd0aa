/** Metro resolves an imported asset to its module id. */
declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
