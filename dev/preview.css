@font-face {
  font-family: Roboto-Regular;
  src: url('../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: #cbd5e1;
  color-scheme: light dark;
}

main {
  position: relative;
  display: flex;
  width: min(100vw, 412px);
  height: min(100dvh, 915px);
  overflow: hidden;
}

/* A phone draws no focus ring inside a field. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores the hitSlop that makes a chip's target 48 high. */
[data-testid='chip'] {
  margin-block: -8px !important;
  padding-block: 8px !important;
}

/* Android's picker has padding of its own, and no border. */
select {
  margin: 0 8px;
  border: 0;
}
input[type='date'] {
  padding: 14px;
  border: 1px solid gray;
  border-radius: 12px;
  font: 16px Roboto-Regular;
}

/* On a phone, a covered screen keeps its layout. The browser's stack would
   collapse it, and its list would lose its place and mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone does not hold the scroll position when rows above change height. */
* {
  overflow-anchor: none;
}
