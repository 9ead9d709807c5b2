const WITH_PREFIX = /^\p{P}*<?(https?:\/\/|www\.)\S/iu;
const BARE_DOMAIN = /^[a-z0-9-]+(\.[a-z0-9-]+)*\.((com|org|net)(\/|$)|[a-z]{2}\/)/i;

/** Whether a word is a web address. "1.5/2" and "rice.beans" are not. */
export function isLink(word) {
  return WITH_PREFIX.test(word) || BARE_DOMAIN.test(word);
}
