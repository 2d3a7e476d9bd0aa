import { buildDevServer, startDevServer } from './devServer';
import { buildPreview, startPreviewServer } from './previewServer';

export default async function startServers() {
  if (!process.env.E2E_SKIP_BUILD) await Promise.all([buildPreview(), buildDevServer()]);
  const api = await startDevServer();
  const preview = await startPreviewServer();
  process.env.E2E_API_URL = api.url;
  process.env.E2E_PREVIEW_URL = preview.url;

  return async () => {
    preview.stopServer();
    await api.stopServer();
  };
}
