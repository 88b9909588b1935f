import * as v from 'valibot';

const ENCRYPTION_KEY_BYTES = 32;

const integerSchema = v.pipe(
  v.string(),
  v.digits('must be a non-negative integer'),
  v.transform(Number),
);

function requireTogether(firstName, secondName) {
  return v.check(
    variables => firstName in variables === secondName in variables,
    `${firstName} and ${secondName} must be set together`,
  );
}

// Valibot's default messages quote the value, which may be a secret.
const environmentSchema = v.pipe(
  v.object(
    {
      DATABASE_URL: v.string(),
      PUBLIC_URL: v.pipe(
        v.string(),
        v.regex(/^https?:\/\/[^\s?#]+$/, 'must be an http or https URL'),
        v.transform(url => url.replace(/\/$/, '')),
      ),
      ENCRYPTION_KEY: v.pipe(
        v.string(),
        v.transform(text => Buffer.from(text, 'base64')),
        v.length(
          ENCRYPTION_KEY_BYTES,
          `must be ${ENCRYPTION_KEY_BYTES} bytes in base64`,
        ),
      ),
      HOST: v.optional(v.string()),
      PORT: v.optional(integerSchema, '3000'),
      PROXY_COUNT: v.optional(integerSchema, '0'),
      LOG_LEVEL: v.optional(v.string(), 'info'),
      GOOGLE_CLIENT_ID: v.optional(v.string()),
      GOOGLE_CLIENT_SECRET: v.optional(v.string()),
      EVERNOTE_CONSUMER_KEY: v.optional(v.string()),
      EVERNOTE_CONSUMER_SECRET: v.optional(v.string()),
    },
    'is required',
  ),
  requireTogether('GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'),
  requireTogether('EVERNOTE_CONSUMER_KEY', 'EVERNOTE_CONSUMER_SECRET'),
);

/** Validates the environment variables. An empty variable counts as unset. */
export function parseConfig(environment) {
  const {output, issues} = v.safeParse(
    environmentSchema,
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (issues) {
    const messages = issues.map(issue =>
      [v.getDotPath(issue), issue.message].filter(Boolean).join(' '),
    );
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }
  return output;
}
