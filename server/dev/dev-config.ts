import { z } from 'zod';
import { type Environment, parseEnvironment } from '../src/config/parse-environment.js';
import { loadServerConfig, type ServerConfig } from '../src/config/server-config.js';
import { getLocalDatabaseConfig } from './local-database.js';

/** The schemas of production, of live orders, of job queues and of PostgreSQL itself. */
const RESERVED_SCHEMA = /^(?:public$|live$|live_|pg_|information_schema$)|_jobs$/;

const sampleEnvironmentSchema = z.object({
  SAMPLE_SCHEMA: z
    .string()
    // pg-boss accepts 50 characters, including the "_jobs" suffix.
    .regex(/^[a-z][a-z\d_]{0,44}$/, 'must be a lowercase SQL identifier of at most 45 characters')
    .refine((schema) => !RESERVED_SCHEMA.test(schema), 'names a reserved schema, which each start would drop')
    .default('sample'),
});

const liveEnvironmentSchema = z.object({
  LLM_BASE_URL: z.string().optional(),
  EMBEDDING_MODEL: z.string().optional(),
});

interface LiveConfig {
  serverConfig: ServerConfig;
  hasLanguageModel: boolean;
  hasEmbeddingModel: boolean;
}

export function loadSampleConfig(environment: Environment): ServerConfig {
  const { SAMPLE_SCHEMA } = parseEnvironment(sampleEnvironmentSchema, environment);
  // The samples are imported before the server starts and never change, so a scheduled run would find nothing.
  return { ...loadLocalConfig(environment, SAMPLE_SCHEMA), isPipelineEnabled: false };
}

export function loadLiveConfig(environment: Environment): LiveConfig {
  const { LLM_BASE_URL, EMBEDDING_MODEL } = parseEnvironment(liveEnvironmentSchema, environment);
  const hasLanguageModel = LLM_BASE_URL !== undefined;
  return {
    // The pipeline keeps a ready summary, so those of the stand-in need a schema of their own.
    serverConfig: loadLocalConfig(environment, hasLanguageModel ? 'live' : 'live_fake_model'),
    hasLanguageModel,
    hasEmbeddingModel: EMBEDDING_MODEL !== undefined,
  };
}

function loadLocalConfig(environment: Environment, schema: string): ServerConfig {
  const database = getLocalDatabaseConfig(schema);
  return { ...loadServerConfig({ ...environment, DATABASE_URL: database.url }), database };
}
