/**
 * A failed provider request. `code` is a survey's `externalErrorCode` (`refused`, `unavailable`,
 * `relink-required`) or `token-rejected`, which a refresh may resolve. `message` never contains a token.
 */
export class ProviderError extends Error {
  constructor(code, message, { detail = null, retryAfterMs = 0 } = {}) {
    super(message);
    this.name = 'ProviderError';
    this.code = code;
    this.detail = detail;
    this.retryAfterMs = retryAfterMs;
  }
}
