import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import CampsiteVacancyAlerts from '../alerts/CampsiteVacancyAlerts';
import OpeningAlertRow from '../alerts/OpeningAlertRow';
import VacancyUnsupportedNotice from '../alerts/VacancyUnsupportedNotice';
import DataCredit from '../campsites/DataCredit';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import CampsitePostsSection from '../community/CampsitePostsSection';
import ForecastSection from '../weather/ForecastSection';
import AboutSection from './AboutSection';
import AmenityList from './AmenityList';
import CampsiteTabs from './CampsiteTabs';
import ClosedNotice from './ClosedNotice';
import OutdoorPanel from './OutdoorPanel';

/** Everything below the heading. It is memoized, because scrolling re-renders the screen. */
function CampsiteSections({ campsite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useMember()?.role === 'moderator';

  return (
    <>
      {campsite.isClosed && <ClosedNotice closedUntil={campsite.closedUntil} />}
      <AmenityList amenities={campsite.amenities} />
      <CampsiteVacancyAlerts campsite={campsite} />
      <ListCard>
        <OpeningAlertRow campsite={campsite} />
        <ListRow
          icon="bookmarks-outline"
          title={t('campsite.showBookmarks')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Bookmarks' })}
        />
        {isModerator && (
          <ListRow
            icon="create-outline"
            title={t('campsite.edit')}
            onPress={() => navigation.navigate('CampsiteEditor', { campsiteId: campsite.id })}
          />
        )}
      </ListCard>
      <VacancyUnsupportedNotice campsite={campsite} />
      <ForecastSection campsite={campsite} />
      <AboutSection campsite={campsite} />
      {campsite.isOutdoor && <OutdoorPanel amenities={campsite.amenities} />}
      <CampsiteTabs campsite={campsite} />
      <CampsitePostsSection campsite={campsite} />
      {campsite.isImported && <DataCredit align="center" />}
    </>
  );
}

export default memo(CampsiteSections);
