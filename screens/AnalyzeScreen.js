import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import AnalysisFailure from '../components/analyze/AnalysisFailure.js';
import MealTextBox from '../components/analyze/MealTextBox.js';
import PhotoSection from '../components/analyze/PhotoSection.js';
import QuotaChip from '../components/analyze/QuotaChip.js';
import RecentResults from '../components/analyze/RecentResults.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import TabHeader from '../components/TabHeader.js';
import { useI18n } from '../contexts/AppContext.js';

export default function AnalyzeScreen({ navigation, route }) {
  const { t } = useI18n();
  const textBox = useRef(null);
  const startTyping = route.params?.startTyping;

  useFocusEffect(
    useCallback(() => {
      if (!startTyping) return undefined;
      // A field takes focus only once its tab is in the window, which is a frame from now.
      const frame = requestAnimationFrame(() => {
        textBox.current.focus();
        navigation.setParams({ startTyping: false });
      });
      return () => cancelAnimationFrame(frame);
    }, [navigation, startTyping]),
  );

  return (
    <Screen header={<TabHeader title={t('analyze.title')} action={<QuotaChip />} />}>
      <OfflineBanner feature="analyze" />
      <AnalysisFailure of="text" />
      <MealTextBox ref={textBox} />
      <RecentResults />
      <PhotoSection />
    </Screen>
  );
}
