import {buildDevServer} from './buildDevServer.js';
import {createTemporaryDatabase} from './databaseAdministration.js';

/** Starts the dev server on a free port, with scripted models and a database of its own. */
export async function startTestServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  const app = buildDevServer({
    databaseUrl: temporaryDatabase.url,
    logOptions: {level: 'silent'},
  });
  const url = await app.listen({host: '127.0.0.1', port: 0});

  async function close() {
    // A browser keeps connections open that it has not yet sent a request on.
    app.server.closeAllConnections();
    await app.close();
    await temporaryDatabase.drop();
  }

  return {url, close};
}
