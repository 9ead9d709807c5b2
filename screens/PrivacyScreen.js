import Card from '../components/Card.js';
import FoodFootnote from '../components/food/FoodFootnote.js';
import Header from '../components/Header.js';
import InfoRow from '../components/InfoRow.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import { useI18n, useServices } from '../contexts/AppContext.js';

const SECTIONS = {
  yourData: { phone: 'cellphone-lock', model: 'creation', shares: 'qrcode', health: 'heart' },
  sources: {
    nutrients: 'food-apple',
    targets: 'target',
    cautions: 'pill',
    footprints: 'leaf',
    translations: 'translate',
  },
};

export default function PrivacyScreen() {
  const { t } = useI18n();
  const { providerName } = useServices();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      {Object.entries(SECTIONS).map(([section, icons], order) => (
        <Section key={section} title={t(`privacy.${section}`)} order={order}>
          <Card>
            {Object.entries(icons).map(([point, icon]) => (
              <InfoRow
                key={point}
                icon={icon}
                title={t(`privacy.${point}.title`)}
                body={t(`privacy.${point}.body`, { provider: providerName })}
              />
            ))}
          </Card>
        </Section>
      ))}
      <FoodFootnote />
    </Screen>
  );
}
