import { useTranslation } from 'react-i18next';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

const RULE_ICONS = {
  respect: 'heart-outline',
  honesty: 'megaphone-outline',
  privacy: 'lock-closed-outline',
  nature: 'leaf-outline',
  moderation: 'flag-outline',
};

export default function CommunityRules() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {Object.entries(RULE_ICONS).map(([rule, icon]) => (
        <ListRow
          key={rule}
          icon={icon}
          title={t(`signIn.rules.${rule}.title`)}
          subtitle={t(`signIn.rules.${rule}.text`)}
        />
      ))}
    </ListCard>
  );
}
