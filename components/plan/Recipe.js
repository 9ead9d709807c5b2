import { useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Section from '../Section.js';
import Text from '../Text.js';

export default function Recipe({ meal: { ingredients, steps } }) {
  const { t, format } = useI18n();
  return (
    <>
      <Section title={t('meal.ingredients')}>
        <Card holdsRows>
          {ingredients.map(({ name, qty, unit, grams }, index) => (
            <CardRow key={index} accessible>
              <Column grow>
                <Text type="strong">{format.capitalized(name)}</Text>
                <Text type="note" tone="secondary">
                  {format.amount(qty, unit, grams)}
                </Text>
              </Column>
            </CardRow>
          ))}
        </Card>
      </Section>
      <Section title={t('meal.steps')}>
        <Card holdsRows>
          {steps.map((step, index) => (
            <CardRow key={index} accessible>
              <Text type="row" tone="accent">
                {format.number(index + 1)}
              </Text>
              <Column grow>
                <Text>{step}</Text>
              </Column>
            </CardRow>
          ))}
        </Card>
      </Section>
    </>
  );
}
