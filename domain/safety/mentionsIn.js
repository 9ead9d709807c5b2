import { wholeWords } from './searchable.js';
import { searchWordList } from './wordList.js';

function tagsClearedBy(labels, { start, end }) {
  return labels
    .filter((label) => label.start <= start && end <= label.end)
    .flatMap((label) => label.row.tags);
}

/** The one food after a label, so that "gluten-free bread and beer" leaves the beer alone. */
function foodAfter(label, folded, matches) {
  const { end } = wholeWords(folded, label);
  const next = wholeWords(folded, { start: end, end: folded[end] === ' ' ? end + 1 : end });
  const begun = matches.filter(({ start }) => label.end <= start && start <= next.end);
  return { start: label.end, end: Math.max(label.end, ...begun.map((match) => match.end)) };
}

function foodBefore(label, folded, matches) {
  const { start } = wholeWords(folded, label);
  const previous = wholeWords(folded, { start: start - 1, end: start });
  const ended = matches.filter(({ end }) => previous.start < end && end <= label.start);
  return { start: Math.min(label.start, ...ended.map((match) => match.start)), end: label.start };
}

function describedFood(label, folded, matches) {
  if (label.row.describesNext) return foodAfter(label, folded, matches);
  if (label.row.describesPrevious) return foodBefore(label, folded, matches);
  return label;
}

/**
 * What the word list finds in a folded text, as `{ tag, stem, start, end }`. The `substitutes`
 * are the words that a label clears, such as the pasta of "gluten-free pasta".
 */
export function mentionsIn(folded, language) {
  const found = searchWordList(folded);
  const matches = found.foods.filter(
    ({ row }) => row.table !== 'falseFriends' || row.language === language,
  );
  const described = found.labels.map((label) => {
    const { start, end } = describedFood(label, folded, matches);
    return { ...label, start, end };
  });

  const mentions = [];
  const substitutes = [];
  for (const match of matches) {
    const { row, stem, start, end } = match;
    const replaced = tagsClearedBy(described, match);
    const partOfLabel = tagsClearedBy(found.labels, match);
    for (const tag of row.tags) {
      if (replaced.includes(tag)) substitutes.push({ tag, stem, start, end });
      else if (!partOfLabel.includes(tag)) mentions.push({ tag, stem, start, end });
    }
  }
  return { mentions, substitutes };
}
