@font-face {
  font-family: 'Barlow-Regular';
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws neither scroll bars that take up room nor a focus ring around a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * On a phone a covered screen keeps its layout. The stack's web version removes it, so that a list
 * on that screen measures its rows as empty and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
