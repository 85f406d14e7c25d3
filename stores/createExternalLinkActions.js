import { UserFacingError } from '../models/UserFacingError.js';
import { getFailureReason } from '../services/errorMessages.js';

/** A prepared authorization must leave this long for the sign-in itself. */
const MIN_AUTHORIZATION_LIFETIME_MS = 180000;

/** Linking of the external checklist account. */
export function createExternalLinkActions({
  services: { functionsApi, authBrowser, clock },
  refreshProfile,
}) {
  const completionsByUrl = new Map();
  let authorization = null;

  const isAuthorizationUsable = () =>
    authorization && Date.parse(authorization.expiresAt) - clock.now() > MIN_AUTHORIZATION_LIFETIME_MS;

  async function prepareAuthorization() {
    authorization = await functionsApi.beginExternalLink({ returnUrl: authBrowser.getReturnUrl() });
  }

  async function exchangeCode(callbackUrl) {
    await functionsApi.completeExternalLink({ callbackUrl }).catch((cause) => {
      if (cause.code === 'functions/cancelled') return;
      if (getFailureReason(cause) !== 'server') throw cause;
      throw new UserFacingError("The account wasn't linked. Try again.", { cause });
    });
    await refreshProfile();
  }

  /** Android can report one redirect both as the session's result and as a deep link. */
  function completeLink(callbackUrl) {
    if (!completionsByUrl.has(callbackUrl)) completionsByUrl.set(callbackUrl, exchangeCode(callbackUrl));
    return completionsByUrl.get(callbackUrl);
  }

  const unsubscribe = authBrowser.onDeepLink((url) => {
    // A stale link, such as the one that launched the app earlier, fails without effect.
    if (url.startsWith(authBrowser.getReturnUrl())) completeLink(url).catch(() => {});
  });

  return {
    stop: unsubscribe,

    /**
     * Resolves with `{available, name}`. Also fetches the authorization URL ahead of the tap, since a browser
     * blocks a popup that opens too late.
     */
    async loadProvider({ isLinked }) {
      const provider = await functionsApi.getExternalProvider();
      if (provider.available && !isLinked && !isAuthorizationUsable()) await prepareAuthorization();
      return provider;
    },

    async linkAccount() {
      if (!isAuthorizationUsable()) await prepareAuthorization();
      const { authorizationUrl } = authorization;
      authorization = null;
      const callbackUrl = await authBrowser.openAuthSession(authorizationUrl, authBrowser.getReturnUrl());
      await (callbackUrl ? completeLink(callbackUrl) : refreshProfile());
    },

    async unlinkAccount() {
      await functionsApi.unlinkExternalAccount();
      await refreshProfile();
    },
  };
}
