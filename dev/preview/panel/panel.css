:root {
  color-scheme: light dark;
  --page: light-dark(#dfe5eb, #0d1217);
  --card: light-dark(#fff, #161f28);
  --inset: light-dark(#e9eef3, #202c37);
  --text: light-dark(#1f2d38, #f2f5f7);
  --secondary-text: light-dark(#566470, #a3b0bb);
  --success: light-dark(#166534, #7fdd98);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px/18px Roboto-Regular;
}
main {
  display: flex;
  box-sizing: border-box;
  height: 100vh;
  padding: 0 24px;
  align-items: center;
  justify-content: center;
  gap: 32px;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font: 20px/28px Roboto-Bold;
}
h2 {
  font: 14px/20px Roboto-Bold;
}
p,
.choice > span,
.login span {
  color: var(--secondary-text);
}
code {
  font: 12px RobotoMono-Medium;
}

.phone {
  position: relative;
  flex: none;
  max-height: calc(100vh - 40px);
  overflow: hidden;
  border: 8px solid #151b21;
  border-radius: 44px;
  background: #151b21;
  box-shadow:
    0 0 0 1px #fff3,
    0 16px 40px #0004;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.camera-cutout,
.home-indicator {
  position: absolute;
  left: 50%;
  border-radius: 14px;
  translate: -50%;
  pointer-events: none;
}
.camera-cutout {
  top: 9px;
  width: 96px;
  height: 26px;
  background: #151b21;
}
.home-indicator {
  bottom: 7px;
  width: 120px;
  height: 4px;
  background: #7b8996;
}

aside {
  flex: 0 1 740px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 20px 0;
  overflow-y: auto;
}
.sections {
  margin-top: 12px;
  columns: 330px;
  column-gap: 12px;
}
section {
  display: grid;
  gap: 6px;
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}

button,
select {
  min-width: 0;
  padding: 5px 9px;
  border: 0;
  border-radius: 8px;
  background: var(--inset);
  color: inherit;
  font: 12px/18px Roboto-Medium;
  cursor: pointer;
}
button:hover:enabled {
  box-shadow: inset 0 0 0 1px var(--secondary-text);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button[aria-pressed='true'] {
  background: var(--text);
  color: var(--card);
}
button[data-scanned='true'] {
  color: var(--success);
}
button[data-scanned='true']::before {
  content: '✓ ';
}

.buttons,
.choice > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
}
.choice {
  display: grid;
  grid-template-columns: 76px 1fr;
  align-items: baseline;
}
.login {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
  text-align: right;
}
.login code {
  flex: none;
}
