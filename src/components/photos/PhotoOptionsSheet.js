import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../common/ActionSheet';

/** The options of the attachment at `index`, which include an alternative to dragging it. */
export default function PhotoOptionsSheet({ photoAttachments, index, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attachments, moveAttachment, removeAttachment } = photoAttachments;

  function openViewer() {
    const urls = attachments.map(({ photo, asset }) => photo?.url ?? asset.uri);
    navigation.navigate('PhotoViewer', { urls, initialIndex: index });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('photos.photo', { position: index + 1 })}
      actions={[
        { label: t('photos.view'), icon: 'expand-outline', onPress: openViewer },
        index > 1 && {
          label: t('photos.moveFirst'),
          icon: 'star-outline',
          onPress: () => moveAttachment(index, 0),
        },
        index > 0 && {
          label: t('photos.moveEarlier'),
          icon: 'arrow-back',
          onPress: () => moveAttachment(index, index - 1),
        },
        index < attachments.length - 1 && {
          label: t('photos.moveLater'),
          icon: 'arrow-forward',
          onPress: () => moveAttachment(index, index + 1),
        },
        {
          label: t('photos.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => removeAttachment(attachments[index]),
        },
      ]}
    />
  );
}
