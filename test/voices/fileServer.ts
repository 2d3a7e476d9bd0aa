/** Answers `fetch` with ranges of `files`, which are keyed by URL path. */
export function serveFiles(files: Record<string, Uint8Array>) {
  const server = {
    /** `PATH RANGE` for each request. */
    requests: [] as string[],
    /** Runs before each reply. It can throw, wait, or return another response. */
    interceptRequest: async (_request: Request): Promise<Response | undefined> => undefined,
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request: Request) => {
    const { pathname } = new URL(request.url);
    const range = request.headers.get('Range')!;
    server.requests.push(`${pathname} ${range}`);
    const response = await server.interceptRequest(request);
    if (request.signal.aborted) throw new Error('aborted');
    const [start, end] = range.match(/\d+/g)!.map(Number);
    return response ?? new Response(files[pathname].slice(start, end + 1), { status: 206 });
  });
  return server;
}
