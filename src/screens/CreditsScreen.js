import { useTranslation } from 'react-i18next';
import InformationPage from '../components/account/InformationPage';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import { PROVIDER_URLS } from '../config/providerUrls';
import { useOpenWebPage } from '../hooks/useOpenWebPage';

const SOURCES = [
  { name: 'campsites', icon: 'bonfire-outline', url: PROVIDER_URLS.goCamping },
  { name: 'weather', icon: 'flag-outline', url: PROVIDER_URLS.windy },
  { name: 'mapTiles', icon: 'map-outline', url: PROVIDER_URLS.mapbox },
  { name: 'mapData', icon: 'earth-outline', url: PROVIDER_URLS.openStreetMap },
  { name: 'typeface', icon: 'text-outline', url: 'https://github.com/JulietaUla/Montserrat' },
  { name: 'icons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
  { name: 'framework', icon: 'code-slash-outline', url: 'https://github.com/expo/expo' },
];

export default function CreditsScreen() {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  return (
    <InformationPage
      title={t('account.credits.title')}
      introduction={t('account.credits.introduction')}
    >
      <ListCard>
        {SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            title={t(`account.credits.sources.${name}.title`)}
            subtitle={t(`account.credits.sources.${name}.text`)}
            onPress={() => openWebPage(url)}
          />
        ))}
      </ListCard>
    </InformationPage>
  );
}
