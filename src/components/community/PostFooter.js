import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/tokens';
import Pill from '../common/Pill';
import ScalePressable from '../common/ScalePressable';
import CountButton from './CountButton';
import LikeButton from './LikeButton';

/** A post's likes, comment count and campsite tag. */
export default function PostFooter({ post, hasCampsiteTag = true, onCommentPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { campsite, commentCount } = post;

  return (
    <View style={layout.compactRow}>
      <LikeButton post={post} />
      <CountButton
        icon="chatbubble-outline"
        count={commentCount}
        label={t('community.comments.count', { count: commentCount })}
        onPress={onCommentPress}
      />
      {hasCampsiteTag && campsite && (
        <ScalePressable
          role="link"
          aria-label={campsite.name}
          onPress={() => navigation.navigate('CampsiteDetail', { campsiteId: campsite.id })}
          style={styles.campsiteTag}
        >
          <Pill icon="location" label={campsite.name} />
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  campsiteTag: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: 'auto',
  },
});
