import { useController } from 'react-hook-form';
import { getHostName } from '../../utils/browserRequests';
import LinkListEditor from './LinkListEditor';
import SocialLinkForm from './SocialLinkForm';

const MAX_LINK_COUNT = 20;
const ICONS_BY_KIND = { video: 'play-circle-outline', review: 'reader-outline' };

/** A new link starts with `suggestedUrl`. */
export default function SocialLinksEditor({ control, suggestedUrl = '' }) {
  const { field } = useController({ control, name: 'socialLinks' });
  return (
    <LinkListEditor
      links={field.value}
      onChange={field.onChange}
      maxCount={MAX_LINK_COUNT}
      newLink={{ kind: 'video', url: suggestedUrl, title: '' }}
      keyPrefix="moderation.editor.links"
      getRowProps={({ kind, url, title }) => ({
        icon: ICONS_BY_KIND[kind],
        title,
        subtitle: getHostName(url),
      })}
      LinkForm={SocialLinkForm}
    />
  );
}
