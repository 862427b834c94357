.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #10201b;
  color: #f1ecdf;
  font:
    15px/1.5 system-ui,
    sans-serif;
  color-scheme: light dark;
}

.preview iframe {
  box-sizing: content-box;
  max-height: calc(100vh - 48px);
  border: 10px solid #050807;
  border-radius: 36px;
}

.preview aside {
  display: grid;
  gap: 10px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
  grid-template-columns: 280px;
}

.preview h1 {
  font:
    600 26px Georgia,
    serif;
}

.preview h2 {
  margin-top: 14px;
  color: #ddb967;
  font-size: 12px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.preview label {
  display: flex;
  align-items: center;
  gap: 10px;
}

.preview button,
.preview input[type='date'] {
  padding: 8px 12px;
  border: 1px solid #3a4b43;
  border-radius: 10px;
  background: #1b2c26;
  color-scheme: dark;
}

.preview button.widget {
  padding: 0;
  border: 0;
  background: none;
  line-height: normal;
}
