@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';
@import './panel/panel.css';

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

body {
  margin: 0;
  background: #cbd5e1;
  color: #0f172a;
  font:
    14px/20px Roboto,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
  justify-content: center;
  gap: 40px;
}
.stage {
  display: flex;
  flex: none;
  align-items: center;
  padding: 22px 10px 22px 34px;
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100%);
  overflow: clip;
  border-radius: 32px;
  background: #172554;
  box-shadow:
    0 0 0 10px #0f172a,
    0 24px 48px rgb(15 23 42 / 35%);
}

/* Android draws no permanent scroll bar. */
.phone * {
  scrollbar-width: none;
}

.status-bar,
.navigation-bar {
  position: absolute;
  inset-inline: 0;
  z-index: 20;
  display: flex;
  align-items: center;
  pointer-events: none;
}
.status-bar {
  top: 0;
  height: 32px;
  justify-content: space-between;
  padding: 0 22px;
  font-weight: 500;
}
.navigation-bar {
  bottom: 0;
  height: 16px;
  justify-content: center;
}
.navigation-bar::after {
  content: '';
  width: 96px;
  height: 4px;
  border-radius: 2px;
  background: #999;
}
.glyph {
  font: 16px/1 MaterialIcons-Regular;
}

.system-dialog-scrim {
  position: absolute;
  inset: 0;
  z-index: 30;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 55%);
}
.system-dialog {
  display: grid;
  gap: 4px;
  width: min(280px, 74%);
  padding: 24px;
  border-radius: 28px;
  background: #eef0f7;
  color: #1a1b20;
  text-align: center;
  overflow-wrap: anywhere;
}
.system-dialog h2 {
  margin: 0 0 8px;
  font: 400 20px/26px Roboto;
}
.system-dialog p {
  margin: 0 0 14px;
}
.system-dialog button {
  padding: 14px;
  border: 0;
  border-radius: 10px;
  background: #d8e2ff;
  color: #001a41;
  font: 500 14px Roboto;
  cursor: pointer;
}

/* On a small window, and with ?frame=off, the phone fills the page. */
.frameless .stage {
  flex: 1;
  min-width: 0;
  padding: 0;
}
.frameless .phone {
  width: 100%;
  height: 100%;
  border-radius: 0;
  box-shadow: none;
}
.frameless .panel {
  display: none;
}
