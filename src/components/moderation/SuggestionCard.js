import { useTranslation } from 'react-i18next';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import { getAuthorName } from '../../utils/labels';
import Card from '../common/Card';
import LinkifiedText from '../common/LinkifiedText';
import CorrectionHeading from '../corrections/CorrectionHeading';
import CurrentValue from '../corrections/CurrentValue';
import LabelledBlock from '../corrections/LabelledBlock';
import PhotoThumbnails from '../corrections/PhotoThumbnails';

/** A correction beside the campsite's current value. `children` are its controls. */
export default function SuggestionCard({ correction, children }) {
  const { t } = useTranslation();
  const { author, campsite, field, text, photos } = correction;

  return (
    <Card role="article" style={layout.stack}>
      <CorrectionHeading correction={correction} />
      <CurrentValue campsite={campsite} field={field} />
      <LabelledBlock
        label={t('moderation.corrections.suggestedBy', { nickname: getAuthorName(author) })}
        tint={colors.accentBright}
      >
        <LinkifiedText selectable text={text} />
        <PhotoThumbnails photos={photos} />
      </LabelledBlock>
      {children}
    </Card>
  );
}
