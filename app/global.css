@tailwind base;
@tailwind components;
@tailwind utilities;

input.system-picker {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0 12px;
  border-radius: 14px;
  background: var(--card);
  color: var(--title);
  font:
    16px Pretendard,
    sans-serif;
  cursor: pointer;
  opacity: 0;
}

input.system-picker:focus-within {
  opacity: 1;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* The stack hides a covered screen with display: none, where a list measures its rows as 0 high and
   loses its scroll position. This hides the screen but keeps its layout. */
#app-content [aria-hidden='true'][style*='display: none']:has([role='main']) {
  display: flex !important;
  visibility: hidden;
}

:focus-visible {
  outline-color: var(--accent);
}

/* A card clips an outline and a photo covers an inset one, so the ring is drawn above the content.
   Its two colours keep it visible on any background. */
:is([role='button'], [role='tab'], [role='radio'], [role='checkbox']):focus-visible {
  outline: 2px solid transparent;
}

:is([role='button'], [role='tab'], [role='radio'], [role='checkbox']):focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px var(--accent),
    inset 0 0 0 4px var(--card);
  pointer-events: none;
}

/* Keeps small kana and closing punctuation off the start of a line. */
html {
  line-break: strict;
}

/* Centred text is short, so it wraps evenly, and in Japanese between phrases. */
.text-center {
  text-wrap-style: balance;
}

.text-center:lang(ja),
[role='heading']:lang(ja) {
  word-break: auto-phrase;
}

input {
  text-overflow: ellipsis;
}

/* As on a phone, the user's font size scales text and not the spacing, which is in rem. */
html {
  font-size: 16px;
}

body {
  font-size: medium;
}
