.shell-layer {
  position: absolute;
  inset: 0;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  gap: 4px;
  background: #172554;
}
.shell-window {
  position: relative;
  isolation: isolate;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}
/* A stopped Activity keeps its layout and scroll positions. */
.shell-window[data-stopped='true'] {
  position: absolute;
  inset: 0;
  visibility: hidden;
  opacity: 0;
}

.shell-cover,
.shell-screen-off,
.stand-in-app {
  align-items: center;
  justify-content: center;
  padding: 32px;
  text-align: center;
}
.shell-cover {
  color: #fff;
}
.shell-screen-off {
  border: 0;
  background: #000;
  color: #94a3b8;
  font: inherit;
  cursor: pointer;
}

.stand-in-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  background: #f8fafc;
}
.stand-in-app img {
  width: 72px;
}
.stand-in-app h2 {
  margin: 16px 0 0;
}
.stand-in-app button,
.shell-cover button {
  padding: 14px 24px;
  border: 0;
  border-radius: 24px;
  background: #d8e2ff;
  color: #001a41;
  font: 500 14px Roboto;
  cursor: pointer;
}

.launcher {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fill, minmax(80px, 1fr));
  align-content: start;
  gap: 20px 0;
  padding: 24px 12px 32px;
  overflow-y: auto;
  border-top: 32px solid #134e4a;
  background: linear-gradient(#134e4a, #312e81);
}
.launcher button {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 0;
  border: 0;
  background: none;
  color: #fff;
  font: 12px/16px Roboto;
  cursor: pointer;
}
.launcher img {
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: #64748b;
}
