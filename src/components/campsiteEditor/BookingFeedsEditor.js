import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../utils/labels';
import BookingFeedForm from './BookingFeedForm';
import LinkListEditor from './LinkListEditor';

const MAX_FEED_COUNT = 60;
const ICONS_BY_KIND = { json: 'sync-outline', icalendar: 'calendar-outline' };

export default function BookingFeedsEditor({ bookingFeeds, onChange }) {
  const { t } = useTranslation();
  return (
    <LinkListEditor
      links={bookingFeeds}
      onChange={onChange}
      maxCount={MAX_FEED_COUNT}
      // A zone has one iCalendar feed for each pitch, so a new feed starts like the last one.
      newLink={{ kind: 'json', ...bookingFeeds.at(-1), url: '' }}
      keyPrefix="moderation.editor.feeds"
      getRowProps={({ kind, url, zone }) => ({
        icon: ICONS_BY_KIND[kind],
        title: joinLabels([t(`moderation.editor.feeds.kinds.${kind}`), zone]),
        subtitle: url,
      })}
      LinkForm={BookingFeedForm}
    />
  );
}
