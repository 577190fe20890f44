import { buildServer, buildWeb, install } from './lib/setUp.js';

await install();
await buildServer();
await buildWeb();

// In this process, so that a signal to `npm start` reaches the shop.
process.argv.splice(2, 0, 'demo');
await import('../bin/kids-store.js');
