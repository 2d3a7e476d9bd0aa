/** Metro resolves an imported asset to its module id. */
declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

/** Written by `scripts/collectLicences.mts`. */
declare module '*/build/licences.json' {
  const licences: { packages: { name: string; licence: string; textIndex: number }[]; texts: string[] };
  export default licences;
}

declare module '*.wav' {
  const assetModule: number;
  export default assetModule;
}
