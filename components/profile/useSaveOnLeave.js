import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Going back from a form keeps what was typed in it. */
export function useSaveOnLeave(save) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', () => save()), [navigation, save]);
}
