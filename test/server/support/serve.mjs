// Forked by the app's tests, because Jest cannot load the server's ES modules.
import {startTestServer} from './test_server.mjs';

const {origin, stop} = await startTestServer();
process.once('disconnect', stop);
process.send(origin);
