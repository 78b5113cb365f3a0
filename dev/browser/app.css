@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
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
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.banner {
  position: fixed;
  inset: 8px 8px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #313131;
  color: white;
  font: 14px Inter-Regular;
  text-align: left;
  overflow-wrap: anywhere;
}

/* A covered screen keeps its layout, as on a phone. A list that measures 0 mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
