import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';

export const USER_CARD_AVATAR_SIZE = 40;

/** A blocked or suspended user. `action` holds the props of the Button that reverses it. */
export default function UserCard({ user, caption, action }) {
  return (
    <Card style={[layout.row, styles.card]}>
      <Avatar author={user} size={USER_CARD_AVATAR_SIZE} />
      <View style={layout.fill}>
        <AppText weight="semiBold">{user.nickname}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {caption}
        </AppText>
      </View>
      <Button variant="outline" isCompact {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
