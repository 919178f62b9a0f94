.browser-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  background: #fff;
}
.browser-app form {
  display: flex;
  padding: 36px 16px 8px 4px;
  border-bottom: 1px solid #e2e8f0;
}
.browser-app form button {
  width: 48px;
  border: 0;
  background: none;
  color: #334155;
  font-size: 24px;
  cursor: pointer;
}
.browser-app input {
  flex: 1;
  min-width: 0;
  padding: 12px 18px;
  border: 0;
  border-radius: 24px;
  background: #eef0f7;
  color: inherit;
  font: 16px Roboto;
}

.browser-page {
  display: grid;
  gap: 8px;
  padding: 24px 16px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.browser-page h2 {
  margin: 0;
  line-height: 28px;
}
.browser-page p {
  margin: 0 0 12px;
  color: #475569;
}
.browser-page button {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #f1f5f9;
  color: #475569;
  font: 13px/20px Roboto;
  text-align: left;
  cursor: pointer;
}
.browser-page strong {
  color: #1d4ed8;
  font-size: 15px;
  font-weight: 500;
}
