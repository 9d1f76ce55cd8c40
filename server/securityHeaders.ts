import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The page sets its appearance before first paint, from a script that is allowed by its hash. */
async function inlineScripts(webRoot: string) {
  const page = await readFile(join(webRoot, 'index.html'), 'utf8');
  return [...page.matchAll(/<script>([^]*?)<\/script>/g)].map(([, script = '']) => {
    // A browser hashes the script after it has made every line break a line feed.
    const hash = createHash('sha256').update(script.replace(/\r\n?/g, '\n')).digest('base64');
    return `'sha256-${hash}'`;
  });
}

/** Helmet's headers, with a policy under which the web app reaches nothing but this server. */
export async function addSecurityHeaders(app: FastifyInstance, webRoot: string | undefined) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...(webRoot ? await inlineScripts(webRoot) : [])],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // A photo's address holds its bytes.
        imgSrc: ["'self'", 'data:'],
        // `npm start` serves plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other hosts are not this server's to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
