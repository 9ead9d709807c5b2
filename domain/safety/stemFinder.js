import { foldStems } from './searchable.js';

// The trie branches on a stem's first letters only. A deeper one takes far longer to build.
const TRIE_DEPTH = 3;

function emptyNode() {
  return { next: new Map(), entries: [] };
}

function addStems(root, stems, { row, hides }) {
  for (const spaced of stems) {
    let node = root;
    for (let at = 0; at < Math.min(spaced.length, TRIE_DEPTH); at += 1) {
      if (!node.next.has(spaced[at])) node.next.set(spaced[at], emptyNode());
      node = node.next.get(spaced[at]);
    }
    node.entries.push({ row, hides, spaced });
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

/** The spaces that tie a stem to the edges of a word are no part of its match. */
function matchAt(from, { row, hides, spaced }) {
  const stem = spaced.trim();
  const start = spaced.startsWith(' ') ? from + 1 : from;
  return { row, hides, stem, start, end: start + stem.length };
}

function everyMatch(root, folded) {
  const matches = [];
  for (let from = 0; from < folded.length; from += 1) {
    let node = root.next.get(folded[from]);
    for (let at = from + 1; node; at += 1) {
      for (const entry of node.entries) {
        if (folded.startsWith(entry.spaced, from)) matches.push(matchAt(from, entry));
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
