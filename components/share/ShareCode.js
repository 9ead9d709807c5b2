import { shareLink } from '@bilberry/domain/shares.js';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useI18n } from '../../contexts/AppContext.js';
import { BLACK, WHITE } from '../../theme/colors.js';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens.js';
import Card from '../Card.js';
import Text from '../Text.js';

export default function ShareCode({ record: { shareCode, expiresAt } }) {
  const { t, format } = useI18n();
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('share.qrCode')} style={styles.quietZone}>
        <QRCode
          value={shareLink(shareCode)}
          size={SIZE.qrCode}
          color={BLACK}
          backgroundColor={WHITE}
        />
      </View>
      <Text align="center">{t('share.howToScan')}</Text>
      <Text type="note" tone="secondary" align="center">
        {t('shares.until', { date: format.date(expiresAt) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACE.xl },
  quietZone: { padding: SPACE.xxl, borderRadius: RADIUS.card, backgroundColor: WHITE },
});
