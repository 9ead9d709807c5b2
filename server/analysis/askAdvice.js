import { foldText } from '@bilberry/domain/foldText.js';
import { advice } from '../questions/advice.js';

/** Keeps the findings whose `key` is one of the user's entries, spelt as the user spelt it. */
function about(entries, key, findings) {
  return [...new Set(entries)].flatMap((entry) =>
    findings
      .filter((finding) => foldText(finding[key]) === foldText(entry))
      .map((finding) => ({ ...finding, [key]: entry })),
  );
}

/** The `advice`, `benefits` and `suggestions` of an analysis. */
export async function askAdvice(subject, { diets, allergens, medications }, { ask, signal }) {
  const reply = await ask(advice, { ...subject, diets, allergens, medications }, signal);
  return {
    advice: {
      verdicts: about([...allergens, ...diets], 'tag', reply.verdicts),
      cautions: about(medications, 'medication', reply.cautions),
    },
    benefits: reply.benefits.filter(Boolean),
    suggestions: subject.mode === 'fridge' ? reply.suggestions.filter(Boolean) : [],
  };
}
