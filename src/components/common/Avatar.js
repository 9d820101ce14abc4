import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../../styles/tokens';
import { hashText } from '../../utils/random';
import AppText from './AppText';
import Icon from './Icon';

const AVATAR_COLORS = [colors.success, colors.info, colors.accentBright, colors.danger];

/** The initial of `author`, in a colour derived from the id. A deleted user (null) gets a silhouette. */
export default function Avatar({ author, size = 32 }) {
  const color = author
    ? AVATAR_COLORS[hashText(author.id) % AVATAR_COLORS.length]
    : colors.secondaryText;
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: applyOpacity(color, 0.18),
  };

  return (
    <View aria-hidden style={[styles.avatar, circle]}>
      {author ? (
        <AppText
          weight="bold"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...author.nickname][0].toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.46} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
