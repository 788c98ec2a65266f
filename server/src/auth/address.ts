import { domainToUnicode } from 'node:url';
import { email } from '@/rules/schemas/fields';

/**
 * One spelling for each mailbox: müller.de, xn--mller-kva.de and ｍüller.de are
 * the same domain. Phones lack the tables for this, so the server finishes the job.
 */
export const mailboxAddress = email
  .transform((address) => address.replace(/[^@]+$/, domainToUnicode))
  .pipe(email);
