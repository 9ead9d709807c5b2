import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import { useOnce } from '../useOnce.js';

export default function ImportResultButton({ data, ...button }) {
  const navigation = useNavigation();
  const { importAnalysis } = useActions();

  const save = useOnce(async () => {
    const id = await importAnalysis(data);
    if (id) navigation.replace('Result', { id });
    return id;
  });

  return <Button {...button} onPress={save} />;
}
