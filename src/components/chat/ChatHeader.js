import { useTranslation } from 'react-i18next';
import { useCampsite } from '../../hooks/useCampsite';
import ScreenHeader from '../common/ScreenHeader';
import CurrentGustPill from '../weather/CurrentGustPill';
import RoomStatus from './RoomStatus';

export default function ChatHeader({ room }) {
  const { t } = useTranslation();
  const { campsite } = useCampsite(room.campsiteId);

  return (
    <ScreenHeader title={campsite?.name ?? t('chat.title')} subtitle={<RoomStatus room={room} />}>
      <CurrentGustPill campsiteId={room.campsiteId} />
    </ScreenHeader>
  );
}
