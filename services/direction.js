import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

// Outlives the reload, so that a direction which fails to stick cannot reload the app forever.
const RELOADED_FOR = 'direction.reloadedFor';

export const direction = {
  isRightToLeft: () => I18nManager.isRTL,

  /** Reloads the app if the layout has to turn round, so save the language and any draft first. */
  async set(rightToLeft = false) {
    // Together these overrule the phone's own language, from the next load on.
    I18nManager.allowRTL(rightToLeft);
    I18nManager.forceRTL(rightToLeft);

    const wanted = rightToLeft ? 'rtl' : 'ltr';
    if (I18nManager.isRTL === rightToLeft) {
      await AsyncStorage.removeItem(RELOADED_FOR);
    } else if ((await AsyncStorage.getItem(RELOADED_FOR)) !== wanted) {
      await AsyncStorage.setItem(RELOADED_FOR, wanted);
      await reloadAppAsync('The layout direction changed.');
    }
  },
};
