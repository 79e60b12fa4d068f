@font-face {
  font-family: 'Cairo-Regular';
  src: url('../src/assets/fonts/Cairo-Regular.ttf');
}

@font-face {
  font-family: 'Cairo-SemiBold';
  src: url('../src/assets/fonts/Cairo-SemiBold.ttf');
}

@font-face {
  font-family: 'Cairo-Bold';
  src: url('../src/assets/fonts/Cairo-Bold.ttf');
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  background: #1c3a3e;
}

#root {
  display: flex;
  height: 100%;
  max-width: 430px;
  margin: auto;
  overflow: clip;
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}
