import {createPrivateKey} from 'node:crypto';
import {z} from 'zod';
import {parseJson} from './parseInput.js';

const MIN_SECRET_LENGTH = 32;
const APPLE_VARIABLES = [
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
];
// Loopback, RFC 1918 addresses, container names and internal DNS zones.
const LOCAL_HOST_PATTERN =
  /^(\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|[\w-]+|.+\.(internal|local))$/;

export class ConfigError extends Error {
  constructor(problems) {
    super(['Invalid configuration:', ...problems].join('\n- '));
    this.name = 'ConfigError';
  }
}

function isSecureUrl(text) {
  if (!URL.canParse(text)) {
    return false;
  }
  const {protocol, hostname} = new URL(text);
  return (
    protocol === 'https:' ||
    (protocol === 'http:' && LOCAL_HOST_PATTERN.test(hostname))
  );
}

function isAddressList(text) {
  const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return text
    .split(',')
    .every(item => addressSchema.safeParse(item.trim()).success);
}

function parsePrivateKey(pem, keyType) {
  try {
    // Many secret stores hold a PEM on one line, with "\n" for its line breaks.
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyType === keyType ? key : null;
  } catch {
    return null;
  }
}

function parseServiceAccount(json) {
  const account = parseJson(json);
  const privateKey = parsePrivateKey(account?.private_key, 'rsa');
  return privateKey && account.client_email
    ? {clientEmail: account.client_email, privateKey}
    : null;
}

const textSchema = z.string('is not set');
const baseUrlSchema = textSchema
  .refine(isSecureUrl, 'must be an https URL, or an http URL of a local host')
  .transform(url => url.replace(/\/+$/, ''));
const apiKeySchema = textSchema.regex(/^[!-~]+$/, 'must be printable ASCII');

const modelSchema = z.object({
  AI_PROVIDER_NAME: textSchema,
  LANGUAGE_MODEL_BASE_URL: baseUrlSchema,
  LANGUAGE_MODEL_API_KEY: apiKeySchema,
  LANGUAGE_MODEL_NAME: textSchema,
  TRANSCRIPTION_MODEL_BASE_URL: baseUrlSchema,
  TRANSCRIPTION_MODEL_API_KEY: apiKeySchema,
  TRANSCRIPTION_MODEL_NAME: textSchema,
  SPEECH_MODEL_BASE_URL: baseUrlSchema,
  SPEECH_MODEL_API_KEY: apiKeySchema,
  SPEECH_MODEL_NAME: textSchema,
  SPEECH_VOICE_FEMALE: textSchema,
  SPEECH_VOICE_MALE: textSchema,
});

const serverSchema = modelSchema.extend({
  DATABASE_URL: textSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  SUBSCRIBER_KEY_SECRET: textSchema.min(
    MIN_SECRET_LENGTH,
    `must have at least ${MIN_SECRET_LENGTH} characters`,
  ),
  HOST: textSchema.default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(8787),
  TRUSTED_PROXIES: textSchema
    .refine(
      isAddressList,
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .optional(),
  APPLE_ISSUER_ID: textSchema.optional(),
  APPLE_KEY_ID: textSchema.optional(),
  APPLE_PRIVATE_KEY: textSchema
    .transform(pem => parsePrivateKey(pem, 'ec'))
    .refine(Boolean, 'must be an EC private key in PEM format')
    .optional(),
  GOOGLE_SERVICE_ACCOUNT_JSON: textSchema
    .transform(parseServiceAccount)
    .refine(Boolean, 'must be JSON with client_email and private_key')
    .optional(),
});

function getSetVariables(environment) {
  return Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value.trim()])
      .filter(([, value]) => value !== ''),
  );
}

function findStoreProblems(variables) {
  const missingNames = APPLE_VARIABLES.filter(name => !variables[name]);
  if (missingNames.length < APPLE_VARIABLES.length) {
    return missingNames.map(name => `${name} is not set`);
  }
  return variables.GOOGLE_SERVICE_ACCOUNT_JSON
    ? []
    : [
        `no store is configured: set ${APPLE_VARIABLES.join(', ')}, or GOOGLE_SERVICE_ACCOUNT_JSON`,
      ];
}

function parseVariables(schema, variables, otherProblems = []) {
  const {data, error} = schema.safeParse(variables);
  const problems = [
    ...(error?.issues ?? []).map(({path, message}) => `${path[0]} ${message}`),
    ...otherProblems,
  ];
  if (problems.length > 0) {
    throw new ConfigError(problems);
  }
  return data;
}

function getModelConfig(values) {
  const getEndpoint = prefix => ({
    baseUrl: values[`${prefix}_BASE_URL`],
    apiKey: values[`${prefix}_API_KEY`],
    modelName: values[`${prefix}_NAME`],
  });
  return {
    coachModel: {
      providerName: values.AI_PROVIDER_NAME,
      endpoint: getEndpoint('LANGUAGE_MODEL'),
    },
    speechModel: {
      transcriptionEndpoint: getEndpoint('TRANSCRIPTION_MODEL'),
      speechEndpoint: getEndpoint('SPEECH_MODEL'),
      voiceNames: {
        female: values.SPEECH_VOICE_FEMALE,
        male: values.SPEECH_VOICE_MALE,
      },
    },
  };
}

/** Returns null if no model variable is set. Throws if only some are. */
export function readModelConfig(environment) {
  const variables = getSetVariables(environment);
  return Object.keys(modelSchema.shape).some(name => variables[name])
    ? getModelConfig(parseVariables(modelSchema, variables))
    : null;
}

/** Throws a ConfigError that names every missing or invalid variable. */
export function readServerConfig(environment) {
  const variables = getSetVariables(environment);
  const values = parseVariables(
    serverSchema,
    variables,
    findStoreProblems(variables),
  );
  return {
    ...getModelConfig(values),
    databaseUrl: values.DATABASE_URL,
    subscriberKeySecret: values.SUBSCRIBER_KEY_SECRET,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    appleStore: values.APPLE_PRIVATE_KEY && {
      issuerId: values.APPLE_ISSUER_ID,
      keyId: values.APPLE_KEY_ID,
      privateKey: values.APPLE_PRIVATE_KEY,
    },
    googleStore: values.GOOGLE_SERVICE_ACCOUNT_JSON,
  };
}
