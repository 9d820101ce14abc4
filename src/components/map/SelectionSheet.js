import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { sheetStyles } from '../common/Sheet';
import CampsitePreview from './CampsitePreview';
import ColocatedCampsites from './ColocatedCampsites';
import MapAttribution from './MapAttribution';

/** Leaves the selected marker visible on a small phone. */
const MAX_HEIGHT_FRACTION = 0.68;

/** The selected campsite, or the list of several. It is not modal: the map stays usable. */
export default function SelectionSheet({ campsiteIds, onClose }) {
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef(null);
  // The content stays until the closing animation ends.
  const [displayedIds, setDisplayedIds] = useState(campsiteIds);
  if (campsiteIds && campsiteIds !== displayedIds) setDisplayedIds(campsiteIds);
  const isOpen = Boolean(campsiteIds);
  useBackButton(useIsFocused() && isOpen, onClose);

  useEffect(() => {
    if (isOpen) sheetRef.current.snapToIndex(0);
    else sheetRef.current?.close();
  }, [isOpen]);

  function handleClosed() {
    setDisplayedIds(undefined);
    onClose();
  }

  if (!displayedIds) return null;
  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      enablePanDownToClose
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTION}
      backgroundStyle={sheetStyles.background}
      handleIndicatorStyle={sheetStyles.handle}
      onClose={handleClosed}
    >
      <BottomSheetScrollView>
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[layout.scrollContent, styles.content]}
        >
          {displayedIds.length === 1 ? (
            <CampsitePreview key={displayedIds[0]} campsiteId={displayedIds[0]} onClose={onClose} />
          ) : (
            <ColocatedCampsites campsiteIds={displayedIds} onClose={onClose} />
          )}
          <MapAttribution style={styles.attribution} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  attribution: { alignSelf: 'center', marginTop: -spacing.md },
});
