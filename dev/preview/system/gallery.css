.gallery {
  flex: 1;
  min-height: 0;
  padding: 48px 0 24px;
  overflow-y: auto;
  background: #111318;
  color: #e2e2e9;
}
.gallery h2 {
  margin: 0 16px;
  font: 400 28px/36px Roboto;
}
.gallery p {
  margin: 0 16px 16px;
  color: #c4c6d0;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(100px, 1fr));
  gap: 2px;
}
.photo-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}

.photo-picker {
  position: absolute;
  inset: 20% 0 0;
  overflow-y: auto;
  border-radius: 28px 28px 0 0;
  background: #eef0f7;
  color: #1a1b20;
}
.photo-picker header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px;
  background: inherit;
}
.photo-picker h2 {
  margin: 0;
  font: 400 20px/26px Roboto;
}
.photo-picker button {
  min-width: 88px;
  padding: 12px;
  border: 0;
  border-radius: 20px;
  background: #d8e2ff;
  color: #001a41;
  font: 500 14px Roboto;
  cursor: pointer;
}
.photo-picker button:disabled {
  opacity: 0.5;
}
.photo-picker label {
  position: relative;
  cursor: pointer;
}
.photo-picker input {
  position: absolute;
  top: 4px;
  left: 4px;
  width: 20px;
  height: 20px;
}
.photo-picker .glyph {
  position: absolute;
  right: 8px;
  bottom: 6px;
  color: #fff;
  font-size: 22px;
}

.manage-space {
  position: absolute;
  inset: 0;
  z-index: 10;
  display: flex;
  flex-direction: column;
}
