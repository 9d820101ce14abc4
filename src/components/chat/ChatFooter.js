import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../context/SignInContext';
import { useMember } from '../../hooks/useMember';
import Button from '../common/Button';
import FooterBar from '../common/FooterBar';
import SuspensionNotice from '../common/SuspensionNotice';
import ChatComposer from './ChatComposer';

export default function ChatFooter({ room, inputRef }) {
  const { t } = useTranslation();
  const member = useMember();
  const { runAsMember } = useSignIn();

  function renderContent() {
    if (!member) return <Button label={t('chat.signIn')} onPress={() => runAsMember('chat')} />;
    if (member.isSuspended) return <SuspensionNotice />;
    return <ChatComposer room={room} inputRef={inputRef} />;
  }

  return <FooterBar>{renderContent()}</FooterBar>;
}
