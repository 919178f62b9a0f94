.panel {
  flex: 0 1 720px;
  min-width: 0;
  display: flex;
  flex-direction: column;
}
.panel header {
  padding: 22px 24px 12px 0;
}
.panel nav {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
}
.panel nav a {
  padding: 6px 14px;
  border-radius: 16px;
  background: #172554;
  color: #fff;
  font-weight: 500;
  text-decoration: none;
}
.panel .groups {
  padding: 0 24px 22px 0;
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font-size: 22px;
  line-height: 30px;
}
.panel p {
  margin: 0;
  color: #334155;
}
.panel .sections {
  columns: 300px;
  column-gap: 12px;
}
.panel section {
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
.panel h2 {
  margin: 0;
  padding: 12px 0 10px;
  font-size: 17px;
}
.panel h3 {
  margin: 0 0 10px;
  color: #475569;
  font: 500 12px/16px Roboto;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.panel .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel .controls > label,
.panel .controls > p {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel button,
.panel select {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: #dbeafe;
  color: #1d4ed8;
  font: 500 13px/18px Roboto;
  cursor: pointer;
}
.panel button {
  flex-grow: 1;
}
.panel button:hover {
  background: #bfdbfe;
}
.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #2563eb;
}
.panel .controls > .drop-zone {
  position: relative;
  justify-content: center;
  padding: 16px;
  border: 1.5px dashed #64748b;
  border-radius: 12px;
  color: #475569;
}
.panel .drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
