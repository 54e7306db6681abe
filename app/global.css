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
