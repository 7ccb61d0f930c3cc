@font-face {
  font-family: Bitter-Bold;
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#f1e9da, #1a1714);
}

body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
}

#panel {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  font:
    14px system-ui,
    sans-serif;
}

#panel summary {
  list-style: none;
  cursor: pointer;
}

/* Folded, the panel is a small tab on the top edge. */
#panel :not([open]) summary {
  width: 56px;
  height: 6px;
  border-radius: 0 0 6px 6px;
  background: GrayText;
  font-size: 0;
}

#panel [open] {
  box-sizing: border-box;
  width: 280px;
  max-height: 100vh;
  padding: 12px;
  overflow: auto;
  border: 1px solid GrayText;
  border-radius: 12px;
  background: Canvas;
}

#panel [open] summary {
  padding: 6px 0;
  font: 18px Bitter-Bold;
}

#panel :is(label, button) {
  display: block;
  margin-top: 10px;
}

#panel :is(button, select, progress, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 100%;
  min-height: 28px;
  font: inherit;
}

#panel p {
  overflow-wrap: anywhere;
}

/* The body is the phone. Its translation also keeps dialogs inside it. */
@media (min-width: 1000px) and (min-height: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#d9d2c5, #0e0c0a);
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    translate: -150px;
  }

  #app {
    overflow: hidden;
    border-radius: 12px;
    outline: 6px solid light-dark(#24201b, #463c32);
  }

  #panel {
    left: calc(100% + 32px);
    translate: none;
  }
}
