import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A data provider's logo, beside text that names it. Renders nothing in a build without `url`. */
export default function ProviderLogo({ url }) {
  if (!url) return null;
  return <Image source={url} contentFit="contain" accessible={false} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 66, height: 16 },
});
