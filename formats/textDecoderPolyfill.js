// Installs a TextDecoder that implements the Encoding Standard. Expo's decodes only UTF-8, and that of Node 20
// maps the Windows-1252 bytes 0x80 to 0x9F (curly quotes, dashes, œ) to control characters.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

globalThis.TextDecoder = TextDecoder;
