import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';
import { colors } from '../../styles/tokens';
import AppText from '../common/AppText';
import FooterBar from '../common/FooterBar';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';

/** A screen with an `introduction` above `children`, and an optional `footer`. */
export default function InformationPage({ title, introduction, footer, children }) {
  return (
    <Screen edges={footer ? ['top'] : ['top', 'bottom']}>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <AppText variant="bodyLarge" color={colors.secondaryText}>
          {introduction}
        </AppText>
        {children}
      </ScrollView>
      {footer && <FooterBar style={layout.stack}>{footer}</FooterBar>}
    </Screen>
  );
}
