import { useTranslation } from 'react-i18next';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

/** A row for each key of `iconsByTopic`, with the `title` and `text` under `<keyPrefix>.<key>`. */
export default function TopicList({ keyPrefix, iconsByTopic }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {Object.entries(iconsByTopic).map(([topic, icon]) => (
        <ListRow
          key={topic}
          accessible
          icon={icon}
          title={t(`${keyPrefix}.${topic}.title`)}
          subtitle={t(`${keyPrefix}.${topic}.text`)}
        />
      ))}
    </ListCard>
  );
}
