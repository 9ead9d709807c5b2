import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const positiveInteger = z.coerce.number('must be a whole number above 0').int().positive();
const headerValue = z.string().regex(/^[\x20-\x7e]+$/, 'must be one line of ASCII');

const jsonObject = z
  .string()
  .transform((text) => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  })
  .pipe(z.looseObject({}, 'must be a JSON object'));

const proxyList = z
  .string()
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(
    z.array(
      z.union([z.enum(['loopback', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
    ),
  );

const settingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  MODEL_URL: httpUrl.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: headerValue.optional(),
  MODEL_OPTIONS: jsonObject.default({}),
  IMAGE_MODEL_URL: httpUrl.optional(),
  IMAGE_MODEL_NAME: z.string().optional(),
  IMAGE_MODEL_KEY: headerValue.optional(),
  IMAGE_MODEL_OPTIONS: jsonObject.default({}),
  IMAGE_URL_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .optional(),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(30),
  RATE_LIMIT_PER_DAY: positiveInteger.default(200),
  DAILY_MODEL_CALL_LIMIT: positiveInteger.default(20_000),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyList], 'must be true, false or a list of proxy addresses')
    .default(false),
});

/** The settings in `env`, where a blank is unset. Throws with a line for each one at fault. */
export function readSettings(env, { required = [] } = {}) {
  const given = Object.fromEntries(
    Object.keys(settingsSchema.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const needed = new Set([
    ...required,
    ...(given.MODEL_URL ? ['MODEL_NAME'] : []),
    ...(given.IMAGE_MODEL_URL ? ['IMAGE_MODEL_NAME', 'IMAGE_URL_SECRET'] : []),
  ]);
  const { data, error } = settingsSchema.safeParse(given);
  const faults = [
    ...[...needed].filter((name) => !given[name]).map((name) => `${name} must be set.`),
    ...(error?.issues ?? []).map(({ path, message }) => `${path[0]} ${message}.`),
  ];
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return data;
}
