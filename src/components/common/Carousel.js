import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/tokens';
import AppText from './AppText';

/** Screen-wide pages with a "1 / 3" counter. `children` are drawn over the pages. */
export default function Carousel({ items, height, renderPage, children }) {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View style={{ height }}>
      <FlatList
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        data={items}
        initialNumToRender={2}
        keyExtractor={(_item, index) => String(index)}
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPage(item, index)}</View>
        )}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      />
      {children}
      {items.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="badge">{`${pageIndex + 1} / ${items.length}`}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floatingBackground,
  },
});
