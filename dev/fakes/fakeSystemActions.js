export const fakeSystemActions = {
  openSettings: async () => window.alert('A phone opens the system settings for Pitchlight here.'),
  shareMessage: async (message) =>
    window.alert(`A phone opens the share sheet with:\n\n${message}`),
};
