import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/tokens';
import { getAttributeLabel } from '../../utils/campsiteFilters';
import { joinLabels } from '../../utils/labels';
import Icon from '../common/Icon';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';

const FACILITIES = ['power', 'toilet', 'shower', 'sink', 'store'];

function renderIcon(name) {
  return <Icon name={name} size={22} color={colors.success} />;
}

/** What to know before camping at an outdoor site that has only `amenities`. */
export default function OutdoorPanel({ amenities }) {
  const { t } = useTranslation();
  const absentLabels = difference(FACILITIES, amenities).map((facility) =>
    getAttributeLabel('amenities', facility),
  );

  return (
    <>
      <SectionHeader title={t('campsite.outdoor.title')} />
      <ListCard>
        {absentLabels.length > 0 && (
          <ListRow
            leading={renderIcon('close-circle-outline')}
            title={t('campsite.outdoor.absentTitle')}
            subtitle={joinLabels(absentLabels)}
          />
        )}
        <ListRow
          leading={renderIcon('trail-sign-outline')}
          title={t('campsite.outdoor.rulesTitle')}
          subtitle={t('campsite.outdoor.rulesMessage')}
        />
        <ListRow
          leading={renderIcon('leaf-outline')}
          title={t('campsite.outdoor.rubbishTitle')}
          subtitle={t('campsite.outdoor.rubbishMessage')}
        />
      </ListCard>
    </>
  );
}
