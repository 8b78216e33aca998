@font-face {
  font-family: NotoSerifJP-SemiBold;
  src: url('../assets/fonts/NotoSerifJP-SemiBold.ttf');
}

html {
  color-scheme: light dark;
  height: 100%;
  background: light-dark(#d9d3c7, #0b0a0e);
}

/* The transform makes the body contain the fixed-position modals too. */
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
  height: 100%;
}

input,
textarea {
  outline: none;
}

/* Phones draw no permanent scroll bars. */
* {
  scrollbar-width: none;
}

/* react-native-web colours the thumb of a checked switch teal unless given a web-only prop. */
div:has(+ input[role='switch']) {
  background-color: #fffdf9 !important;
}

/* A desktop window shows a phone-sized frame. A narrower window is filled. */
@media (min-width: 1000px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh);
    border-radius: 24px;
  }
}

/* Leaves sideways touch drags to the pager stand-in. */
.pager * {
  touch-action: pan-y;
}

/* A backdrop filter would leave text legible at the edges of the window. */
div:has(+ .blur) {
  filter: blur(8px);
}

/* A covered screen keeps its size, as on a phone. With none, a virtualised list renders every row. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
