import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { formatSeoulTime } from '../../utils/seoulTime';
import { countCharacters } from '../../utils/textValidation';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Pill from '../common/Pill';
import Sheet from '../common/Sheet';
import BannerCard from './BannerCard';
import NicknameForm from './NicknameForm';

const MAX_TITLE_NICKNAME_LENGTH = 10;

export default function ProfileCard({ member }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const isLongNickname = countCharacters(member.nickname) > MAX_TITLE_NICKNAME_LENGTH;

  return (
    <>
      <BannerCard scene="mountain" seed={member.id}>
        <View style={layout.row}>
          <Avatar author={member} size={48} />
          <View style={layout.fill}>
            <AppText variant={isLongNickname ? 'subtitle' : 'title'} weight="bold">
              {member.nickname}
            </AppText>
            <View style={layout.wrappingRow}>
              <AppText variant="caption" color={colors.secondaryText}>
                {t('account.profile.joined', {
                  month: formatSeoulTime(member.createdAt, 'monthYear'),
                })}
              </AppText>
              {member.role === 'moderator' && (
                <Pill
                  icon="shield-checkmark"
                  label={t('account.profile.moderator')}
                  color={colors.info}
                />
              )}
            </View>
          </View>
          <IconButton
            icon="create-outline"
            label={t('account.profile.editNickname')}
            color={colors.accentBright}
            onPress={() => setIsEditing(true)}
          />
        </View>
      </BannerCard>
      {member.isSuspended && (
        <Notice
          icon="ban-outline"
          tint={colors.danger}
          title={t('account.profile.suspendedTitle')}
          message={t('account.profile.suspendedMessage')}
        />
      )}
      <Sheet isOpen={isEditing} onClose={closeSheet} title={t('account.profile.editNickname')}>
        <NicknameForm nickname={member.nickname} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
