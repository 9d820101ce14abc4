import { Linking, Share } from 'react-native';

export const systemActions = {
  openSettings: () => Linking.openSettings(),
  shareMessage: (message) => Share.share({ message }),
};
