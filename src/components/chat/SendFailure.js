import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../../hooks/useIsOnline';
import { retryOutboxEntry, SEND_TIMEOUT_ERROR_CODE } from '../../store/chatSlice';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

export default function SendFailure({ entry }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { errorCode } = entry;

  return (
    <View role="alert" style={[layout.compactRow, styles.failure]}>
      <Icon name="alert-circle" size={16} color={colors.danger} />
      <AppText variant="caption" color={colors.danger} style={layout.shrink}>
        {errorCode === SEND_TIMEOUT_ERROR_CODE
          ? t('chat.delivery.timedOut')
          : getErrorMessage({ code: errorCode })}
      </AppText>
      <Button
        variant="text"
        label={t('common.retry')}
        isDisabled={!isOnline}
        onPress={() => dispatch(retryOutboxEntry(entry))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { justifyContent: 'flex-end' },
});
