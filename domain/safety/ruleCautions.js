import { amountOf } from '../nutrients.js';

function richestItem(items, nutrient) {
  const eaten = items.filter((item) => item.nutrients && !item.removed);
  const amounts = eaten.map((item) => amountOf(item.nutrients, nutrient));
  return eaten[amounts.indexOf(Math.max(...amounts))]?.name ?? null;
}

function nutrientFinding({ nutrient, from }, { nutrients, items }) {
  const amount = nutrients ? amountOf(nutrients, nutrient) : 0;
  return amount >= from ? { item: richestItem(items, nutrient), nutrient, amount } : undefined;
}

function findingOf(rule, evidence) {
  if (rule.nutrient) return nutrientFinding(rule, evidence);
  if (!rule.tags) return { item: null };
  const sign = evidence.signOf(rule.tags);
  return sign && { item: sign.item };
}

/** The cautions that the rules of one medicine or condition give about a food. */
export function ruleCautions({ kind, name, rules }, evidence) {
  const cautions = rules.flatMap((rule) => {
    const finding = findingOf(rule, evidence);
    const { code, source, rulesOut = false } = rule;
    return finding ? [{ kind, subject: name, code, source, rulesOut, ...finding }] : [];
  });
  const saysTheSame = (one) => (other) => one.code === other.code && one.item === other.item;
  return cautions.filter((caution, index) => cautions.findIndex(saysTheSame(caution)) === index);
}
