import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../config/community';
import { usePostForm } from '../../hooks/usePostForm';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FormScrollView from '../common/FormScrollView';
import FormTextField from '../common/FormTextField';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import PhotoAttachmentField from '../photos/PhotoAttachmentField';
import CampsiteTagField from './CampsiteTagField';
import RecipeFields from './RecipeFields';
import RestoredDraftNotice from './RestoredDraftNotice';
import TopicField from './TopicField';

/** The submit button and its error are above the fields, where the keyboard cannot cover them. */
export default function PostForm({ title, post, onSaved, onDraftDiscarded }) {
  const { t } = useTranslation();
  const form = usePostForm(post, onSaved);
  const { control } = form;
  const { kind } = post;
  const isRecipe = kind === 'recipe';
  const photoField = <PhotoAttachmentField photoAttachments={form.photoAttachments} />;

  function discardDraft() {
    form.clearDraft();
    onDraftDiscarded();
  }

  return (
    <Screen>
      <ScreenHeader title={title}>
        <Button
          isCompact
          label={t(post.id ? 'common.save' : 'community.compose.publish')}
          isLoading={form.isSubmitting}
          onPress={() => form.submitPost()}
        />
      </ScreenHeader>
      <OfflineBanner message={t('community.compose.offline')} />
      <ErrorNotice error={form.error} style={styles.error} />
      <FormScrollView>
        {form.isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
        {isRecipe ? photoField : <TopicField control={control} />}
        <FormTextField
          control={control}
          name="title"
          label={t('community.compose.title')}
          placeholder={t(`community.compose.titlePlaceholder.${kind}`)}
          characterLimit={MAX_TITLE_LENGTH}
          readOnly={form.isSubmitting}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(isRecipe ? 'cookMinutes' : 'body')}
        />
        {isRecipe && <RecipeFields control={control} setFocus={form.setFocus} />}
        <FormTextField
          multiline
          control={control}
          name="body"
          label={t(`community.compose.body.${kind}`)}
          placeholder={t(`community.compose.bodyPlaceholder.${kind}`)}
          characterLimit={MAX_BODY_LENGTH}
          readOnly={form.isSubmitting}
        />
        {!isRecipe && photoField}
        <CampsiteTagField control={control} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
