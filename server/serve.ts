import Fastify from 'fastify';
import { readCatalog } from './catalog/catalog';
import { catalogHandler } from './catalog/handler';
import { addStandIn } from './catalog/standIn';
import { hasCode } from './failure';
import { addSecurityHeaders } from './securityHeaders';
import { readSettings } from './settings';
import { addSubscriptionCheck } from './subscription/route';
import { addStaticFiles } from './staticFiles';

const MAX_BODY_BYTES = 16 * 1024;

interface BuiltFiles {
  catalogFile: string;
  /** The privacy and terms pages, which the phone app links to even where there is no web app. */
  pagesRoot: string;
  /** Absent where the backend is deployed alone. */
  webRoot?: string;
}

/** Starts the backend as the environment says. Requests are never logged. */
export async function serve(env: NodeJS.ProcessEnv, built: BuiltFiles) {
  const settings = readSettings(env);
  const app = Fastify({
    logger: false,
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    forceCloseConnections: true,
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
  });
  const webRoot = settings.API_ONLY ? undefined : built.webRoot;
  await addSecurityHeaders(app, webRoot);

  if (settings.STAND_IN) {
    addStandIn(app);
  } else {
    const catalog = await readCatalog(settings.CATALOG_FILE ?? built.catalogFile);
    app.get('/catalog', catalogHandler(catalog));
  }
  await addSubscriptionCheck(app, settings);
  addStaticFiles(app, webRoot ?? built.pagesRoot);

  const { HOST: host, PORT: port } = settings;
  try {
    return { app, url: await app.listen({ host, port }) };
  } catch (error) {
    if (!hasCode(error, 'EADDRINUSE')) throw error;
    throw new Error(
      `Port ${port} is already in use. Stop the program that holds it, or set PORT to another. ` +
        'A browser keeps its records by address, so another port starts empty.',
    );
  }
}
