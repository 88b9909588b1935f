import {expose} from 'comlink';
import {scrypt} from 'hash-wasm';

expose((password, salt, {N, r, p}) =>
  scrypt({
    password,
    salt,
    costFactor: N,
    blockSize: r,
    parallelism: p,
    hashLength: 32,
    outputType: 'binary',
  }),
);
