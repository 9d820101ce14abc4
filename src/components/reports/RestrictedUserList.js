import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';
import Notice from '../common/Notice';
import PagedList from '../common/PagedList';
import RestrictedUserCard, { AVATAR_SIZE } from './RestrictedUserCard';

/**
 * Blocked or suspended users, with the translations under `keyPrefix`. `onLift` and `onRestrict`
 * are mutation triggers that take a user's id; Undo calls the second.
 */
export default function RestrictedUserList({ query, keyPrefix, getStartTime, onLift, onRestrict }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton thumbnailSize={AVATAR_SIZE} />}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t(`${keyPrefix}.emptyTitle`)}
          message={t(`${keyPrefix}.emptyMessage`)}
        />
      }
      ListHeaderComponent={<Notice message={t(`${keyPrefix}.explanation`)} style={styles.notice} />}
      renderItem={({ item: user }) => (
        <RestrictedUserCard
          // Without a key, a recycled row would keep the previous user's request state.
          key={user.id}
          user={user}
          startTime={getStartTime(user)}
          keyPrefix={keyPrefix}
          onLift={onLift}
          onRestrict={onRestrict}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
