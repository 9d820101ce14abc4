/** Accepts any authorization code, and uses the code as the user's subject. */
export function createFakeIdentityProvider() {
  return {
    getAuthorizationSettings: async () => ({
      authorizationEndpoint: 'https://identity.example/authorize',
      clientId: 'pitchlight',
    }),
    redeemCode: async ({ code }) => `https://identity.example|${code}`,
  };
}
