import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import ChatPreview from '../chat/ChatPreview';
import SegmentedControl from '../common/SegmentedControl';
import CorrectionPanel from '../corrections/CorrectionPanel';
import SocialLinkList from './SocialLinkList';

const PANELS_BY_TAB = { chat: ChatPreview, reviews: SocialLinkList, correction: CorrectionPanel };

export default function CampsiteTabs({ campsite }) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState('chat');
  const Panel = PANELS_BY_TAB[selectedTab];

  return (
    <>
      <SegmentedControl
        segments={Object.keys(PANELS_BY_TAB).map((value) => ({
          value,
          label: t(`campsite.tabs.${value}`),
        }))}
        selectedValue={selectedTab}
        onSelect={setSelectedTab}
        style={styles.tabs}
      />
      <Panel campsite={campsite} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: spacing.md },
});
