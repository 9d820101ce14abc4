import CampsitePostsScreen from '../../screens/CampsitePostsScreen';
import ComposePostScreen from '../../screens/ComposePostScreen';
import MyPostsScreen from '../../screens/MyPostsScreen';
import PostDetailScreen from '../../screens/PostDetailScreen';
import PostSearchScreen from '../../screens/PostSearchScreen';

export const communityRoutes = [
  { name: 'PostDetail', component: PostDetailScreen, path: 'posts/:postId' },
  { name: 'PostSearch', component: PostSearchScreen },
  { name: 'ComposePost', component: ComposePostScreen },
  { name: 'MyPosts', component: MyPostsScreen, path: 'my/posts' },
  { name: 'CampsitePosts', component: CampsitePostsScreen },
];
