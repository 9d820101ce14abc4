import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserLocation } from '../../hooks/useUserLocation';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import LocationNotice from '../campsites/LocationNotice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import RoundLandscape from '../illustrations/RoundLandscape';
import CampsiteHighlights from './CampsiteHighlights';
import CampsiteTileSection from './CampsiteTileSection';

/** The nearest campsites, or what the camper can do to see them. It prompts only on a press. */
export default function NearbySection() {
  const { t } = useTranslation();
  const { status, position, requestLocation } = useUserLocation();
  const title = t('home.nearby.title');

  if (status === 'loading') return <CampsiteTileSection title={title} />;
  if (position) return <CampsiteHighlights title={title} position={position} />;

  return (
    <>
      <SectionHeader title={title} />
      <LocationNotice />
      {status === 'undetermined' && (
        <Card style={layout.stack}>
          <View style={layout.row}>
            <RoundLandscape scene="lake" size={76} />
            <View style={layout.fill}>
              <AppText variant="subtitle">{t('home.nearby.promptTitle')}</AppText>
              <AppText variant="caption" color={colors.secondaryText}>
                {t('home.nearby.promptMessage')}
              </AppText>
            </View>
          </View>
          <Button
            variant="outline"
            isCompact
            icon="navigate-outline"
            label={t('home.nearby.useLocation')}
            onPress={requestLocation}
          />
        </Card>
      )}
    </>
  );
}
