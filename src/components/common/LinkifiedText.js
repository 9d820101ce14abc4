import { tokenize } from 'linkifyjs';
import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { colors } from '../../styles/tokens';
import AppText from './AppText';

function splitLinks(text) {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: /^https?:\/\//i.test(url) ? url : null };
  });
}

/** A user's `text`, in which web addresses are tappable. Other schemes stay plain text. */
export default function LinkifiedText({ text, linkColor = colors.info, ...textProps }) {
  const openWebPage = useOpenWebPage();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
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
