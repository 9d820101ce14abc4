import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import BaseTextInput from './BaseTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

/** The API's limit for every `query` parameter. */
const MAX_QUERY_LENGTH = 100;

export default function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" color={colors.secondaryText} />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color={colors.secondaryText}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  input: { flex: 1, minHeight: 48, paddingHorizontal: 10 },
});
