/* Shows the app at a phone's width in a wider window. */
body {
  background: light-dark(#dfe3e8, #070b09);
  color-scheme: light dark;
}

#root {
  max-width: 430px;
  margin: 0 auto;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A field draws its own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

.sample-picker {
  border: 0;
  border-radius: 12px;
  font:
    15px system-ui,
    sans-serif;
}

.sample-picker[open] {
  display: grid;
  gap: 8px;
}

.sample-picker button {
  padding: 10px;
  font: inherit;
}
