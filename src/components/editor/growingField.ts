import type { TextInputProps } from 'react-native';

/** A field that starts one line high and grows with its text, to leave room for the steps. */
export const GROWING_FIELD = {
  multiline: true,
  style: { minHeight: 44 },
} satisfies TextInputProps;
