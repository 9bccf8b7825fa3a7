html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* Korean breaks between words, not inside them. */
  word-break: keep-all;
  overflow-wrap: anywhere;
}

#root {
  display: flex;
}

/* Two rings, drawn inside the control: one of them shows on any fill, and no scrolling edge cuts them. */
:focus-visible:not(h1) {
  outline: 3px solid var(--focus-ring) !important;
  outline-offset: -3px;
  box-shadow: inset 0 0 0 5px var(--focus-gap) !important;
}

.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

button {
  text-align: start;
}
