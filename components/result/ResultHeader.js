import { titleOf } from '@bilberry/domain/corrections.js';
import { analysisShare } from '@bilberry/domain/shares.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, useI18n } from '../../contexts/AppContext.js';
import { SIZE, SPACE, TEXT_GROWTH } from '../../theme/tokens.js';
import Header from '../Header.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';
import Text from '../Text.js';
import Touchable from '../Touchable.js';
import RenameForm from './RenameForm.js';

export default function ResultHeader({ analysis }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { renameResult } = useActions();
  const [isRenaming, setRenaming] = useState(false);
  const title = titleOf(analysis);
  const share = () => navigation.navigate('Share', { share: analysisShare(analysis) });

  async function rename(name) {
    if (await renameResult(analysis.id, name)) setRenaming(false);
  }

  return (
    <Header action={<IconButton icon="qrcode" label={t('share.byQr')} onPress={share} />}>
      <Touchable
        label={t('result.renameNamed', { title })}
        onPress={() => setRenaming(true)}
        style={styles.rename}
      >
        <Text
          type="row"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={TEXT_GROWTH.bounded}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name="pencil-outline" tone="secondary" size={SIZE.smallIcon} />
      </Touchable>
      {isRenaming && (
        <Sheet icon="pencil" title={t('result.rename')} onClose={() => setRenaming(false)}>
          <RenameForm title={title} onSave={rename} />
        </Sheet>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  rename: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  title: { flexShrink: 1 },
});
