import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, which the streaming JSON parser uses.
Object.assign(globalThis, { TextDecoder });
