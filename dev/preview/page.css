@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

html {
  color-scheme: light dark;
  background: light-dark(#dfe3e6, #24292e);
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
  -webkit-tap-highlight-color: transparent;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
#root :is(input, textarea) {
  outline: none;
}

#root {
  display: flex;
  flex-direction: column;
}

.phone-frame {
  width: min(390px, 100%);
  height: min(844px, 100% - 32px);
  margin: auto;
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}

.photo {
  position: absolute;
  width: 100%;
  height: 100%;
}

.sign-in-code {
  position: fixed;
  top: 4px;
  right: 4px;
  z-index: 10000;
  max-width: 210px;
  padding: 8px 12px;
  border-radius: 8px;
  background: #fff3c4;
  color: #111827;
  font: 13px/18px monospace;
  overflow-wrap: anywhere;
  pointer-events: none;
}

dialog {
  box-sizing: border-box;
  width: min(320px, 90%);
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#ffffff, #1a1f23);
  line-height: 1.4;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0 0 12px;
    font-size: 19px;
  }

  input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    font: inherit;
  }

  footer {
    display: flex;
    flex-flow: row-reverse wrap;
    margin-top: 12px;
  }

  a,
  button {
    color: light-dark(#007e7e, #40e0d0);
  }

  button {
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    background: none;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }

  .destructive {
    color: light-dark(#dc143c, #f0627e);
  }
}
