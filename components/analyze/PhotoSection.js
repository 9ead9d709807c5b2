import { PHOTO_MODES } from '@bilberry/domain/analysis.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import CameraDenied from '../camera/CameraDenied.js';
import { useCameraAccess } from '../camera/useCameraAccess.js';
import Card from '../Card.js';
import Row from '../Row.js';
import Section from '../Section.js';
import Segments from '../Segments.js';
import { usePaywall } from '../usePaywall.js';
import AnalysisFailure from './AnalysisFailure.js';
import { useAnalyze } from './useAnalyze.js';

export default function PhotoSection() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { analyzeFromGallery } = useActions();
  const { withQuota } = usePaywall();
  const analyze = useAnalyze();
  const camera = useCameraAccess();
  const isOffline = useAppState((state) => state.isOffline);
  const [mode, setMode] = useState('dish');

  async function openCamera() {
    const { granted } = await camera.ask();
    if (granted) navigation.navigate('Camera', { mode });
  }

  const source = { kind: 'inCard', disabled: isOffline, style: styles.source };
  return (
    <Section title={t('analyze.photo')} order={2}>
      <AnalysisFailure of="photo" />
      {camera.isDenied && <CameraDenied message="camera.denied.analyze" />}
      <Card>
        <Segments
          label={t('analyze.photoMode')}
          options={PHOTO_MODES}
          labelOf={(option) => t(`mode.${option}`)}
          value={mode}
          onChange={setMode}
        />
        <Row wrap>
          <Button
            {...source}
            icon="camera-outline"
            label={t('analyze.camera')}
            onPress={() => withQuota('analysesUsed', openCamera)}
          />
          <Button
            {...source}
            icon="image-outline"
            label={t('analyze.gallery')}
            onPress={() => analyze(() => analyzeFromGallery(mode))}
          />
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
});
