import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../services/baseApi';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Pill from '../common/Pill';
import ScalePressable from '../common/ScalePressable';
import CorrectionHeading from './CorrectionHeading';
import LabelledBlock from './LabelledBlock';
import PhotoThumbnails from './PhotoThumbnails';

const PILL_PROPS_BY_STATUS = {
  pending: { icon: 'time', color: colors.accentBright },
  accepted: { icon: 'checkmark-circle', color: colors.success },
  rejected: { icon: 'close-circle', color: colors.secondaryText },
};

export default function OwnCorrectionCard({ correction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { campsite, status, text, photos, reviewNote, reviewedAt } = correction;

  function openCampsite() {
    // The cached campsite can be older than the moderator's change.
    if (status === 'accepted') dispatch(baseApi.util.invalidateTags(['Campsite']));
    navigation.navigate('CampsiteDetail', { campsiteId: campsite.id });
  }

  return (
    <Card style={layout.stack}>
      <ScalePressable role="link" pressedScale={0.98} onPress={openCampsite}>
        <CorrectionHeading correction={correction} />
      </ScalePressable>
      <AppText>{text}</AppText>
      <PhotoThumbnails photos={photos} />
      <View style={layout.compactRow}>
        <Pill label={t(`corrections.statuses.${status}`)} {...PILL_PROPS_BY_STATUS[status]} />
        {reviewedAt && (
          <AppText variant="caption" color={colors.secondaryText}>
            {formatSeoulTime(reviewedAt, 'dayMonthYear')}
          </AppText>
        )}
      </View>
      {reviewNote && (
        <LabelledBlock label={t('corrections.own.reply')} tint={colors.info}>
          <AppText>{reviewNote}</AppText>
        </LabelledBlock>
      )}
    </Card>
  );
}
