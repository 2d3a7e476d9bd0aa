import { ConsoleStdout, File, OpenFile, PreopenDirectory, WASI } from '@bjorn3/browser_wasi_shim';

export interface FliteResult {
  outputLines: string[];
  readFile(name: string): Uint8Array;
}

/** Runs Flite's command-line program once, in a new instance whose working directory holds `inputFiles`. */
export async function runFlite(
  program: WebAssembly.Module,
  commandArguments: string[],
  inputFiles: Record<string, Uint8Array> = {},
): Promise<FliteResult> {
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  const directory = new PreopenDirectory(
    '.',
    new Map(Object.entries(inputFiles).map(([name, bytes]) => [name, new File(bytes)])),
  );
  const descriptors = [
    new OpenFile(new File([])),
    ConsoleStdout.lineBuffered((line) => outputLines.push(line)),
    ConsoleStdout.lineBuffered((line) => errorLines.push(line)),
    directory,
  ];
  const wasi = new WASI(['flite', ...commandArguments], [], descriptors, { debug: false });
  const instance = await WebAssembly.instantiate(program, { wasi_snapshot_preview1: wasi.wasiImport });
  const exitCode = wasi.start(instance as unknown as Parameters<WASI['start']>[0]);

  // With a bad voice file, Flite reports it on stderr, speaks in a built-in voice and exits with 0.
  if (exitCode !== 0 || errorLines.some((line) => line.startsWith('Error'))) {
    throw new Error(`flite failed (exitCode=${exitCode}): ${errorLines.join('; ')}`);
  }
  return {
    outputLines,
    readFile(name) {
      const file = directory.dir.contents.get(name);
      if (!(file instanceof File)) throw new Error(`flite wrote no file named ${name}`);
      return file.data;
    },
  };
}
