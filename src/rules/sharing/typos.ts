import { isWithinSlips } from '../slips';

/** The most used come first. Some are here only because they are one letter from another. */
const COMMON_DOMAINS = `
  gmail.com googlemail.com icloud.com outlook.com hotmail.com yahoo.com live.com
  protonmail.com proton.me mail.com email.com ymail.com
  hotmail.co.uk hotmail.de hotmail.be hotmail.dk hotmail.se hotmail.es hotmail.fr hotmail.gr hotmail.it
  outlook.de outlook.be outlook.es outlook.fr outlook.it outlook.pt outlook.at
  yahoo.co.uk yahoo.de yahoo.dk yahoo.ie yahoo.se yahoo.es yahoo.fr yahoo.gr yahoo.it yahoo.in
  gmx.de gmx.net web.de t-online.de orange.fr laposte.net libero.it ziggo.nl sapo.pt
  seznam.cz centrum.cz email.cz centrum.sk zoznam.sk azet.sk onet.pl interia.pl
  mail.ru yandex.ru ukr.net`
  .trim()
  .split(/\s+/);

/** The address that was probably meant, when its domain is one slip from a common one. */
export function likelyMeant(address: string): string | undefined {
  const [local, typed, ...more] = address.toLowerCase().split('@');
  if (!local || !typed || more.length > 0 || COMMON_DOMAINS.includes(typed))
    return undefined;
  const meant = COMMON_DOMAINS.find((domain) =>
    isWithinSlips(1, typed, domain)
  );
  return meant && `${local}@${meant}`;
}
