import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ScalePressable from '../common/ScalePressable';
import PhotoMosaic from './PhotoMosaic';
import PostByline from './PostByline';
import PostFooter from './PostFooter';
import PostImage from './PostImage';

const THUMBNAIL_SIZE = 76;

function PostCard({ post, hasCampsiteTag }) {
  const navigation = useNavigation();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });

  // The footer is outside the pressable area, which would hide its buttons from VoiceOver.
  return (
    <Card style={styles.card}>
      <ScalePressable pressedScale={0.98} onPress={openPost} style={styles.content}>
        <PostByline post={post} />
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="subtitle" numberOfLines={2}>
              {post.title}
            </AppText>
            <AppText color={colors.secondaryText} numberOfLines={2}>
              {post.excerpt.replace(/\s+/g, ' ')}
            </AppText>
          </View>
          {post.photos.length === 1 && (
            <PostImage photo={post.photos[0]} style={styles.thumbnail} />
          )}
        </View>
        {post.photos.length > 1 && <PhotoMosaic photos={post.photos} />}
      </ScalePressable>
      <PostFooter post={post} hasCampsiteTag={hasCampsiteTag} onCommentPress={openPost} />
    </Card>
  );
}

export default memo(PostCard);

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  content: { gap: 10 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
});
