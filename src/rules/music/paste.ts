/** "Song:" or "[Song](" right before a link, but not a scheme such as "blob:". */
const LABEL = /^(?![a-z][a-z\d+.-]*:)[^/?=@]*?(?=([Hh]ttps?|HTTPS?):\/\/)/;
/** Leaves out the quotes, brackets, full stops and emoji around a word. */
const BARE_WORD = /[\p{L}\p{N}].*[\p{L}\p{N}_-]/u;
const MORE_THAN_A_HOST = /^spotify:|\//i;

/** Any site's link with its scheme, or one of the two services' without. */
const LINK_START =
  /https?:\/\/[a-z\d.-]*|spotify:|((www|m|music|open|play|embed)\.)?(youtu\.be|youtube(-nocookie)?\.com|spotify\.(com|(app\.)?link)|spoti\.fi)\//gi;
/** A link after this is a value, as in "?context=spotify:…". An id or a time is never one. */
const OPEN_PARAMETER = /[?&](?!(v|t|si|list)=)[^?&=]+=$/;

/**
 * The words of a paste that may be its link. Where one has a scheme or a path,
 * a bare "youtube.com" beside it is only part of the sentence.
 */
export function findLinks(text: string): string[] {
  const words = text
    .split(/\s+/)
    .flatMap((word) => BARE_WORD.exec(word.replace(LABEL, ''))?.[0] ?? []);
  const links = words.filter((word) => MORE_THAN_A_HOST.test(word));
  return links.length > 0 ? links : words;
}

/** Where further links begin inside one word. */
export function laterLinkStarts(word: string): number[] {
  return [...word.matchAll(LINK_START)]
    .map(({ index }) => index)
    .filter((index) => index > 0 && !OPEN_PARAMETER.test(word.slice(0, index)));
}
