@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../assets/fonts/BricolageGrotesque-Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --page: light-dark(#dde3e0, #0b0d0f);
  --bezel: light-dark(#18211d, #384146);
  --card: light-dark(#fff, #1b2023);
  --field: light-dark(#eef2f0, #2c3338);
  --text: light-dark(#18211d, #eef1f0);
  --caption: light-dark(#525c57, #a8b0ad);
  --accent: light-dark(#0a7f57, #44c391);
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 14px BricolageGrotesque-Regular;
}

@media (width >= 860px) {
  .page {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    height: 100vh;
    padding-left: 24px;
    overflow: clip;
  }
}
