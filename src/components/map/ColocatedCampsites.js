import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCampsite } from '../../hooks/useCampsite';
import { layout } from '../../styles/layout';
import CampsiteCard from '../campsites/CampsiteCard';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import CampsitePlaceholder from './CampsitePlaceholder';

function CampsiteRow({ campsiteId }) {
  const { campsite, error, refetch } = useCampsite(campsiteId);
  if (!campsite) return <CampsitePlaceholder error={error} onRetry={refetch} />;
  return <CampsiteCard campsite={campsite} />;
}

/** Lists campsites that no zoom level separates. */
export default function ColocatedCampsites({ campsiteIds, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.row}>
        <AppText role="heading" variant="title" style={layout.fill}>
          {t('map.sheet.colocatedTitle', { campsiteCount: campsiteIds.length })}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {campsiteIds.map((campsiteId) => (
        <CampsiteRow key={campsiteId} campsiteId={campsiteId} />
      ))}
    </>
  );
}
