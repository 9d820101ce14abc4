import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import HomeAlertsSection from '../components/alerts/HomeAlertsSection';
import DataCredit from '../components/campsites/DataCredit';
import IconButton from '../components/common/IconButton';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import SectionHeader from '../components/common/SectionHeader';
import TabHeader from '../components/common/TabHeader';
import CampsiteHighlights from '../components/home/CampsiteHighlights';
import CampsiteTileSection from '../components/home/CampsiteTileSection';
import LocationTypeGrid from '../components/home/LocationTypeGrid';
import NearbySection from '../components/home/NearbySection';
import RegionGrid from '../components/home/RegionGrid';
import SearchLauncher from '../components/home/SearchLauncher';
import InboxButton from '../components/inbox/InboxButton';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useTagRefresh } from '../hooks/useTagRefresh';
import { useUserLocation } from '../hooks/useUserLocation';
import { selectStoredCampsites } from '../store/campsiteCacheSlice';
import { layout } from '../styles/layout';
import { colors, spacing } from '../styles/tokens';
import { formatSeoulTime } from '../utils/seoulTime';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { position } = useUserLocation();
  const viewedCampsites = useSelector(selectStoredCampsites);
  const refreshControl = useTagRefresh(['Campsite', 'Alert']);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const openSearch = (initialFilters) => navigation.navigate('Search', { initialFilters });

  return (
    <Screen edges={['top']}>
      <ScrollView ref={scrollViewRef} refreshControl={refreshControl}>
        <TabHeader overline={formatSeoulTime(currentTime, 'fullDay')} title={t('home.title')}>
          <IconButton
            icon="checkbox-outline"
            color={colors.accentBright}
            label={t('home.checklists')}
            onPress={() => navigation.navigate('Checklists')}
          />
          <InboxButton />
        </TabHeader>
        <OfflineBanner />
        <View style={layout.scrollContent}>
          <SearchLauncher />
          <HomeAlertsSection />
          <NearbySection />
          <CampsiteTileSection title={t('home.recentlyViewed')} campsites={viewedCampsites} />
          <SectionHeader title={t('home.browseByLocation')} />
          <LocationTypeGrid onSelect={(type) => openSearch({ locationTypes: [type] })} />
          <CampsiteHighlights
            title={t('home.outdoorSites')}
            filters={{ isOutdoor: true }}
            position={position}
          />
          <SectionHeader title={t('home.browseByRegion')} />
          <RegionGrid onSelect={(region) => openSearch({ region })} />
          <DataCredit align="center" style={styles.credit} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  credit: { marginTop: spacing.md },
});
