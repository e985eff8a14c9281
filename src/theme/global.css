@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :focus-visible {
    outline: 2px solid rgb(var(--color-accent-text));
    outline-offset: -2px;
  }

  /* InputFrame shows the focus of a text input. */
  input:not([type='checkbox']):focus-visible,
  textarea:focus-visible {
    outline: none;
  }
}
