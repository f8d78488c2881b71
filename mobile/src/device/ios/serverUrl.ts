const DEVELOPMENT_SERVER_PORT = 5001;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Also run by Xcode before a release build, through `scripts/checkServerUrl.ts`. */
export function getReleaseServerUrl(configuredUrl = ''): string {
  if (!HTTPS_URL_PATTERN.test(configuredUrl)) {
    throw new Error(
      `A release build requires an https:// ROUTING_SERVER_URL in mobile/.env, got "${configuredUrl}"`,
    );
  }
  return configuredUrl;
}

/** `bundleUrl` is Metro's address, or a file URL when Metro was unreachable at launch. */
export function getDebugServerUrl(configuredUrl: string | undefined, bundleUrl: string): string {
  const metroHost = new URL(bundleUrl).hostname || 'localhost';
  return configuredUrl || `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}
