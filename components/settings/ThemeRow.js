import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { FRUITS } from '../../theme/colors.js';
import ChoiceRow from '../ChoiceRow.js';
import IconTile from '../IconTile.js';

export default function ThemeRow() {
  const { t } = useI18n();
  const { changeSettings } = useActions();
  const chosen = useAppState((state) => state.settings.fruit);
  const describe = (fruit) => ({
    label: t(`fruit.${fruit}`),
    leading: <IconTile icon="palette" color={FRUITS[fruit].tile} />,
  });
  return (
    <ChoiceRow
      icon="palette-outline"
      label={t('settings.theme')}
      options={Object.keys(FRUITS)}
      describe={describe}
      value={chosen}
      onChoose={(fruit) => changeSettings({ fruit })}
    />
  );
}
