import { buildServer, buildWeb } from './lib/setUp.js';

const only = process.argv[2];
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
