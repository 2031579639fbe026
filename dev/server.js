import {ConfigError, readModelConfig} from '../server/config.js';
import {createCoachModel} from '../server/models/createCoachModel.js';
import {createSpeechModel} from '../server/models/createSpeechModel.js';
import {buildDevServer} from './server/buildDevServer.js';
import {prepareDatabase} from './server/databaseAdministration.js';

const DEV_DATABASE_NAME = 'deskspeak_dev';

function createRealModels() {
  const config = readModelConfig(process.env);
  return (
    config && {
      coachModel: createCoachModel(config.coachModel),
      speechModel: createSpeechModel(config.speechModel),
    }
  );
}

async function startDevServer() {
  const realModels = createRealModels();
  let databaseUrl;
  try {
    databaseUrl = await prepareDatabase(DEV_DATABASE_NAME);
  } catch (error) {
    console.warn(
      `The coach server is off: cannot use PostgreSQL at DATABASE_URL (${error.message || error.code}). The rest of the app works without it.`,
    );
    return;
  }

  const app = buildDevServer({
    databaseUrl,
    models: realModels,
    logOptions: {level: 'warn'},
  });
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => app.close());
  }
  const url = await app.listen({
    host: process.env.HOST || '127.0.0.1',
    port: Number(process.env.PORT || 8787),
  });
  console.log(
    `Coach server at ${url}, with ${realModels ? 'real' : 'scripted'} models.`,
  );
}

try {
  await startDevServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
