declare global {
  /** Handles for browser tests and the developer's console, such as `pagelark.settings.setSetting(…)`. */
  var pagelark: Record<string, unknown> | undefined;
}

export function exposeControls(name: string, controls: object): void {
  globalThis.pagelark = { ...globalThis.pagelark, [name]: controls };
}
