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
