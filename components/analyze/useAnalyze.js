import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { haptics } from '../haptics.js';
import { usePaywall } from '../usePaywall.js';

/** Gives the way to run one of the store's analyses: past the quota, and on to its Result. */
export function useAnalyze() {
  const navigation = useNavigation();
  const { withQuota } = usePaywall();

  async function runAndShow(analysis) {
    const id = await analysis();
    if (!id) return;
    haptics.success();
    navigation.navigate('Result', { id });
  }

  return (analysis) => {
    Keyboard.dismiss();
    withQuota('analysesUsed', () => runAndShow(analysis));
  };
}
