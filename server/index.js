import {buildServer} from './buildServer.js';
import {ConfigError, readServerConfig} from './config.js';
import {createDatabase} from './database/createDatabase.js';
import {migrateDatabase} from './database/migrateDatabase.js';
import {createCoachModel} from './models/createCoachModel.js';
import {createSpeechModel} from './models/createSpeechModel.js';
import {createAppleStore} from './purchases/createAppleStore.js';
import {createGoogleStore} from './purchases/createGoogleStore.js';
import {createPurchaseVerifier} from './purchases/createPurchaseVerifier.js';

async function startServer(config) {
  await migrateDatabase(config.databaseUrl).catch(error => {
    throw new ConfigError([
      `DATABASE_URL: migration failed (${error.message || error.code})`,
    ]);
  });
  const database = createDatabase(config.databaseUrl);
  const app = buildServer({
    database,
    coachModel: createCoachModel(config.coachModel),
    speechModel: createSpeechModel(config.speechModel),
    purchaseVerifier: createPurchaseVerifier({
      stores: {
        apple: config.appleStore && createAppleStore(config.appleStore),
        google: config.googleStore && createGoogleStore(config.googleStore),
      },
      subscriberKeySecret: config.subscriberKeySecret,
    }),
    trustedProxies: config.trustedProxies,
  });
  app.addHook('onClose', database.close);

  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => app.close());
  }
  await app.listen({host: config.host, port: config.port});
}

try {
  await startServer(readServerConfig(process.env));
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
