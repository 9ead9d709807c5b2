import { foldStems } from './searchable.js';

function emptyNode() {
  return { next: new Map(), entries: [] };
}

function addStems(root, stems, meaning) {
  for (const stem of stems) {
    let node = root;
    for (const letter of stem.split('')) {
      if (!node.next.has(letter)) node.next.set(letter, emptyNode());
      node = node.next.get(letter);
    }
    node.entries.push({ ...meaning, stem: stem.trim(), offset: stem.startsWith(' ') ? 1 : 0 });
  }
}

function buildTrie(rows, lookalikeTables) {
  const root = emptyNode();
  const known = new Set();
  for (const row of rows) {
    const stems = foldStems(row.stems);
    for (const stem of stems) known.add(stem.trim());
    addStems(root, stems, { row });
  }
  for (const [mistakenFor, list] of lookalikeTables.flatMap(Object.entries)) {
    const hides = foldStems(mistakenFor);
    if (hides.some((stem) => known.has(stem))) addStems(root, foldStems(list), { hides });
  }
  return root;
}

function everyMatch(root, folded) {
  const matches = [];
  for (let from = 0; from < folded.length; from += 1) {
    let node = root.next.get(folded[from]);
    for (let at = from + 1; node; at += 1) {
      for (const { row, hides, stem, offset } of node.entries) {
        matches.push({ row, hides, stem, start: from + offset, end: from + offset + stem.length });
      }
      node = node.next.get(folded[at]);
    }
  }
  return matches;
}

function isHiddenBy(lookalike, { stem, start }) {
  return lookalike.start <= start && start < lookalike.end && lookalike.hides.includes(stem);
}

/**
 * Makes a function that finds the `stems` of every row inside a folded text, and returns
 * `{ row, stem, start, end }` for each. A table of look-alikes, such as `{ egg: 'eggplant' }`,
 * gives the phrases in which a stem does not count; other stems in the phrase still do.
 * The index is built on first use.
 */
export function stemFinder(rows, lookalikeTables = []) {
  let root;
  return (folded) => {
    root ??= buildTrie(rows, lookalikeTables);
    const matches = everyMatch(root, folded);
    const lookalikes = matches.filter((match) => match.hides);
    return matches.filter(
      (match) => match.row && !lookalikes.some((lookalike) => isHiddenBy(lookalike, match)),
    );
  };
}
