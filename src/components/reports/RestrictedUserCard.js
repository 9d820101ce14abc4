import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '../../context/SnackbarContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { layout } from '../../styles/layout';
import { colors, spacing } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';

export const AVATAR_SIZE = 40;

/** A row of RestrictedUserList, which describes the props. */
export default function RestrictedUserCard({ user, startTime, keyPrefix, onLift, onRestrict }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const [isLifting, setIsLifting] = useState(false);
  const { id, nickname } = user;

  async function liftRestriction() {
    setIsLifting(true);
    const { error } = await onLift(id);
    setIsLifting(false);
    if (error) return showError(error);
    showSnackbar(t(`${keyPrefix}.lifted`, { nickname }), {
      label: t('common.undo'),
      onPress: () => onRestrict(id).unwrap().catch(showError),
    });
  }

  return (
    <Card style={[layout.row, styles.card]}>
      <Avatar author={user} size={AVATAR_SIZE} />
      <View style={layout.fill}>
        <AppText weight="semiBold">{nickname}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('reports.since', { date: formatSeoulTime(startTime, 'dayMonthYear') })}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t(`${keyPrefix}.lift`)}
        aria-label={t(`${keyPrefix}.liftUser`, { nickname })}
        isLoading={isLifting}
        onPress={liftRestriction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, paddingRight: spacing.sm },
});
