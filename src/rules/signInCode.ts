/** Crockford's base 32 has no I, L, O or U to misread. Twelve of it hold 60 bits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

const WHOLE_CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const IN_A_LINK = /[?&]code=([\w-]+)/;
const IN_A_SENTENCE = /(?<![\w-])(\w{4}-\w{4}-\w{4})(?![\w-])/;

/** As the mail shows it: "7K2M-9XQ4-B8TD". */
export function formatSignInCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** The code in what someone typed or pasted (the mailed link will do), else null. */
export function readSignInCode(text: string): string | null {
  const typed = (IN_A_LINK.exec(text) ?? IN_A_SENTENCE.exec(text))?.[1] ?? text;
  const code = typed
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code) ? code : null;
}
