import { Buffer } from 'buffer';

// word-extractor uses the global Buffer as it loads, and neither Hermes nor a browser has one.
globalThis.Buffer ??= Buffer;
