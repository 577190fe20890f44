import { fileURLToPath } from 'node:url';

// `src/` and the bundle's `dist/` are siblings, so these hold for both.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const ASSETS_FOLDER = beside('../assets/');
export const WEB_FOLDER = beside('../../mobile/dist/web/');

/** Built beside the bundle, and run from there by the source too. */
export const READER_SCRIPT = beside('../dist/readerProcess.js');
