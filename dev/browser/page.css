@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --background: #0e0c12;
  --surface: #1c1923;
  --border: #35303f;
  --text: #f5f2fa;
  --text-secondary: #b0a9bd;
  --accent: #7c3aed;
  --accent-text: #c4a7ff;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring around a text field. */
:is(input, textarea)[dir] {
  outline: none;
}

/*
 * On a phone, a screen beneath another keeps its layout. The web navigator sets `display: none`,
 * so its lists would measure 0 and lose their scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.device-dialog {
  width: 280px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  color: inherit;

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  h2 {
    margin: 0 0 12px;
    font-size: 18px;
  }

  p,
  label {
    color: var(--text-secondary);
    font-size: 14px;
    line-height: 1.4;
  }

  input,
  button {
    box-sizing: border-box;
    width: 100%;
    height: 44px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--background);
    color: var(--text);
    font-family: inherit;
    font-size: 16px;
    white-space: nowrap;
  }

  input {
    margin-top: 6px;
  }

  footer {
    display: flex;
    gap: 8px;
    margin-top: 16px;
  }

  button[type='submit'] {
    border: none;
    background: var(--accent);
  }
}
