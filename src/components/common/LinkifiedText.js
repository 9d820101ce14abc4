import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors } from '../../styles/tokens';
import { splitLinks } from '../../utils/links';
import AppText from './AppText';

/** A user's `text`, in which web addresses are tappable. Other schemes stay plain text. */
export default function LinkifiedText({
  text,
  linkColor = colors.info,
  onLinkLongPress,
  ...textProps
}) {
  const openWebPage = useOpenWebPage();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            onLongPress={onLinkLongPress}
            onPress={() => openWebPage(segment.url)}
            style={[styles.link, { color: linkColor }]}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
