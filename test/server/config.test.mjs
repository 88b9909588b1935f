import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {describe, test} from 'node:test';
import {parseConfig} from '../../server/src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///tuckleaf',
  PUBLIC_URL: 'https://api.example.com/',
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
};

describe('config', () => {
  test('every missing variable is named', () => {
    assert.throws(() => parseConfig({DATABASE_URL: ''}), {
      message:
        'Invalid environment: DATABASE_URL is required; PUBLIC_URL is required; ENCRYPTION_KEY is required',
    });
  });

  test('a short key is refused without being printed', () => {
    assert.throws(
      () => parseConfig({...ENVIRONMENT, ENCRYPTION_KEY: 'short'}),
      {
        message:
          'Invalid environment: ENCRYPTION_KEY must be 32 bytes in base64',
      },
    );
  });

  test('half of a provider’s keys is refused', () => {
    assert.throws(
      () => parseConfig({...ENVIRONMENT, GOOGLE_CLIENT_ID: 'id'}),
      /GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together/,
    );
  });

  test('a trailing slash is removed from PUBLIC_URL', () => {
    assert.equal(
      parseConfig(ENVIRONMENT).PUBLIC_URL,
      'https://api.example.com',
    );
  });
});
