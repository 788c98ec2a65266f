/*
 * A phone keeps a covered screen laid out. The browser's navigator collapses
 * it, and a FlashList on it would lose its scroll position.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser's Switch ignores thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A field's own border shows its focus. */
input,
textarea {
  outline: none;
}

/* Tailwind's reset paints empty fields a grey of its own. */
:placeholder-shown,
::placeholder {
  color: var(--placeholderTextColor) !important;
}

/* A browser would scroll the page instead of letting a finger drag a step. */
[data-testid='drag-handle'] {
  touch-action: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone a double tap selects no text, unless that text asks for it. */
body {
  user-select: none;
}
