// A child process for tests that kill an instance. It uses the default clock and lease timing.
import {buildDevServer} from '../../../dev/server/buildDevServer.js';

const app = buildDevServer({databaseUrl: process.env.DATABASE_URL});
await app.listen({host: '127.0.0.1', port: 0});
