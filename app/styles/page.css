/* The page round the browser app. The colours are theme.ts's page and action. */
html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f8fafc;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid #1d4ed8;
  outline-offset: -2px;
}

/* A white inner ring keeps the focus visible on blue buttons. */
button:focus-visible {
  box-shadow: inset 0 0 0 4px #ffffff;
}
