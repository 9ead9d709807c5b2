import { STATUSES } from '../analysis.js';
import { foldText } from '../foldText.js';

export function verdict(status, note, item = null) {
  return { status, note, item };
}

/** The gravest of the verdicts that were reached, and the earliest among equals. */
export function worstOf(verdicts) {
  const gravity = ({ status }) => STATUSES.indexOf(status);
  return verdicts
    .filter(Boolean)
    .reduce((worst, next) => (gravity(next) > gravity(worst) ? next : worst));
}

export function forbiddenTagVerdict(evidence, tags) {
  const sign = evidence.signOf(tags);
  return sign && verdict(sign.strength === 'contains' ? 'fail' : 'warn', sign.strength, sign.item);
}

export function doubtfulTagVerdict(evidence, tags, note) {
  const sign = evidence.signOf(tags);
  return sign && verdict('warn', note, sign.item);
}

export function unreadVerdict(evidence) {
  return evidence.hasUnread ? verdict('warn', 'unread') : undefined;
}

/** What the model said about any of these subjects. */
export function modelVerdictsOn(evidence, subjects) {
  const folded = subjects.map(foldText);
  return evidence.modelVerdicts.filter(({ tag }) => folded.includes(foldText(tag)));
}

/** The model can only object: its "ok" is dropped here. */
export function modelObjections(evidence, subjects) {
  return modelVerdictsOn(evidence, subjects)
    .filter(({ status }) => status !== 'ok')
    .map(({ status, item }) => verdict(status, status === 'fail' ? 'aiFail' : 'aiWarn', item));
}
