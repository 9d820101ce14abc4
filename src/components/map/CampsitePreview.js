import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getAttributeLabel } from '../../utils/campsiteFilters';
import { formatCampsiteArea, joinLabels } from '../../utils/labels';
import { useCampsite } from '../../hooks/useCampsite';
import BookmarkButton from '../bookmarks/BookmarkButton';
import CampsiteImage from '../campsites/CampsiteImage';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import TodayWeatherSummary from '../weather/TodayWeatherSummary';
import CampsitePlaceholder, { THUMBNAIL_SIZE } from './CampsitePlaceholder';

export default function CampsitePreview({ campsiteId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { campsite, error, refetch } = useCampsite(campsiteId);
  const locationType = campsite?.locationTypes[0];

  return (
    <>
      <View style={layout.row}>
        {campsite ? (
          <>
            <CampsiteImage campsite={campsite} size={THUMBNAIL_SIZE} />
            <View style={layout.fill}>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {campsite.name}
              </AppText>
              <AppText variant="caption" color={colors.secondaryText}>
                {joinLabels([
                  formatCampsiteArea(campsite),
                  locationType && getAttributeLabel('locationTypes', locationType),
                  campsite.isClosed && t('campsite.closed.title'),
                ])}
              </AppText>
            </View>
          </>
        ) : (
          <CampsitePlaceholder error={error} onRetry={refetch} style={layout.fill} />
        )}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <TodayWeatherSummary campsiteId={campsiteId} />
      <View style={layout.row}>
        <Button
          label={t('map.sheet.details')}
          onPress={() => navigation.navigate('CampsiteDetail', { campsiteId })}
          style={layout.fill}
        />
        {campsite && <BookmarkButton campsite={campsite} />}
      </View>
    </>
  );
}
