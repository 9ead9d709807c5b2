import { useDeferredValue } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import Card from '../Card.js';
import ComplianceSection from '../food/ComplianceSection.js';
import NutrientTable from '../food/NutrientTable.js';
import SentenceRows from '../food/SentenceRows.js';
import Section from '../Section.js';
import { usePaywall } from '../usePaywall.js';
import BenefitsSection from './BenefitsSection.js';
import DeleteResultButton from './DeleteResultButton.js';
import SustainabilitySection from './SustainabilitySection.js';
import TypedTextSection from './TypedTextSection.js';

/** The sections below the items. They wait for a second render, so that the top shows sooner. */
export default function ResultDetails({ analysis, nutrients, compliance }) {
  const { t } = useI18n();
  const { openPaywall } = usePaywall();
  const isTopDrawn = useDeferredValue(true, false);
  if (!isTopDrawn) return null;

  return (
    <>
      {analysis.suggestions.length > 0 && (
        <Section title={t('result.suggestions')}>
          <Card holdsRows>
            <SentenceRows icon="chef-hat" sentences={analysis.suggestions} />
          </Card>
        </Section>
      )}
      <ComplianceSection food={analysis} compliance={compliance} />
      <NutrientTable nutrients={nutrients} onUnlock={openPaywall} />
      <BenefitsSection analysis={analysis} onUnlock={openPaywall} />
      <SustainabilitySection analysis={analysis} />
      {analysis.inputText && <TypedTextSection text={analysis.inputText} />}
      <DeleteResultButton id={analysis.id} />
    </>
  );
}
