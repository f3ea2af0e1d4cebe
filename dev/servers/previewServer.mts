import { once } from 'node:events';
import { globalAgent } from 'node:http';
import { createRequire } from 'node:module';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import Metro from 'metro';

const BUNDLE_PATH = '/dev/preview/index.bundle';
const ICON_FONT_PATH = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
);

function loadMetroConfig() {
  return Metro.loadConfig({ config: path.resolve('dev/preview/metro.config.js') });
}

/** Serves the bundle from Metro, which rebuilds it on each page load after a change. */
export async function createWatchingBundler(): Promise<RequestHandler> {
  const { middleware } = await Metro.createConnectMiddleware(await loadMetroConfig(), {
    watch: true,
  });
  return middleware as RequestHandler;
}

/** Builds the bundle once. A development build logs React's warnings; a release build is faster. */
export async function createStaticBundler(isRelease: boolean): Promise<RequestHandler> {
  const options = {
    entry: 'dev/preview/index.tsx',
    platform: 'web',
    dev: !isRelease,
    minify: isRelease,
  };
  const { code } = await Metro.runBuild(await loadMetroConfig(), options);
  const bundle = Buffer.from(code);
  return (_, response) => response.type('js').end(bundle);
}

/** Serves the preview and passes every other request to the API, so that both share an origin. */
export async function startPreviewServer(
  port: number,
  apiUrl: string,
  serveBundle: RequestHandler,
): Promise<string> {
  const apiProxy = createProxyMiddleware({ target: apiUrl, agent: globalAgent });
  const server = express()
    .get(BUNDLE_PATH, serveBundle)
    // A mailed link opens the preview, as it opens an installed app.
    .get('/links/:kind/:value', (request, response) => response.redirect(`/#${request.path}`))
    .use(express.static('dev/preview/public'))
    .use('/fonts', express.static('src/assets/fonts'), express.static(path.dirname(ICON_FONT_PATH)))
    .use('/pdfjs', express.static('server/node_modules/unpdf/dist'))
    .use(apiProxy)
    .listen(port, '127.0.0.1')
    .on('upgrade', apiProxy.upgrade);
  await once(server, 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
