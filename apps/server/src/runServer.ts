import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { createApp, type AppSettings } from './app';
import { servePlatform } from './http/pages';
import { collectUploadGarbage } from './http/uploadGarbage';
import type { Services } from './services';
import { sweep } from './sweep';

// Long enough for a photo on a slow link; a phone sends again whatever is cut off.
const SHUTDOWN_GRACE_MS = 8_000;
const SWEEP_EVERY_MS = 3_600_000;

export interface ServerSettings extends AppSettings {
  host: string;
  port: number;
}

export function localUrl({ host, port }: Pick<ServerSettings, 'host' | 'port'>): string {
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

function sweepHourly(app: FastifyInstance, services: Services): void {
  const sweepNow = () => void sweep(services).catch((error) => app.log.error(`The sweep failed: ${error}`));
  sweepNow();
  setInterval(sweepNow, SWEEP_EVERY_MS).unref();
}

function stopOnSignal(app: FastifyInstance, { db }: Services): void {
  let stopping = false;
  const stop = async () => {
    // A terminal and npm each pass on the same Ctrl-C.
    if (stopping) return;
    stopping = true;
    app.log.info('Stopping');
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    // A connection that is kept alive after its last answer would hold the server open.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await db.destroy();
    process.exit();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
}

/** Serves the API and the web platform until the process is told to stop. Resolves to its address. */
export async function runServer(
  services: Services,
  settings: ServerSettings,
  addRoutes?: (app: FastifyInstance) => unknown,
): Promise<string> {
  const app = await createApp(services, settings);
  collectUploadGarbage(app);
  await servePlatform(app);
  await addRoutes?.(app);
  await app.listen({ host: settings.host, port: settings.port });
  sweepHourly(app, services);
  stopOnSignal(app, services);
  return localUrl({ host: settings.host, port: (app.server.address() as AddressInfo).port });
}
