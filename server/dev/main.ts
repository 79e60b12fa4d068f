import { runEntryPoint } from '../src/config.js';
import { loadDevConfig } from './config.js';
import { runDevServer } from './runDevServer.js';

await runEntryPoint(() => runDevServer(loadDevConfig()));
