import { BlurTargetView } from 'expo-blur';
import { useRef } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../assets/logo.png';
import Button from '../components/Button.js';
import Frosted from '../components/Frosted.js';
import LanguageRow from '../components/settings/LanguageRow.js';
import Text from '../components/Text.js';
import DriftingFoods from '../components/welcome/DriftingFoods.js';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';

export default function WelcomeScreen({ navigation }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const foods = useRef(null);
  const page = { backgroundColor: colors.page, paddingTop: insets.top };

  return (
    <View style={[styles.page, page]}>
      <BlurTargetView ref={foods} style={[StyleSheet.absoluteFill, page]}>
        <DriftingFoods />
      </BlurTargetView>
      <Frosted
        target={foods}
        style={[
          styles.card,
          { borderColor: colors.border, marginBottom: insets.bottom + SPACE.sm },
        ]}
      >
        <ScrollView
          bounces={false}
          style={{ backgroundColor: colors.frost }}
          contentContainerStyle={styles.content}
        >
          <Image aria-hidden source={logo} style={styles.logo} />
          <Text type="title" role="heading" align="center">
            {t('common.appName')}
          </Text>
          <Text tone="secondary" align="center">
            {t('welcome.tagline')}
          </Text>
          <LanguageRow />
          <Button label={t('welcome.start')} onPress={() => navigation.navigate('Onboarding')} />
        </ScrollView>
      </Frosted>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    marginHorizontal: SPACE.sm,
    borderRadius: RADIUS.dialog,
    borderWidth: SIZE.border,
  },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xxl },
  logo: {
    alignSelf: 'center',
    width: SIZE.shutter,
    height: SIZE.shutter,
    borderRadius: RADIUS.card,
  },
});
