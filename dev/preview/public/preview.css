html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: dark;
  background: #161826;
  scrollbar-width: none;
}
body {
  overflow: hidden;
  /* Breaks Korean between words, as `lineBreakStrategyIOS="hangul-word"` does. */
  word-break: keep-all;
}
#root {
  display: flex;
}
/* A phone draws no scroll bars and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input[dir],
textarea[dir] {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 40px;
  justify-content: center;
  align-items: flex-start;
  overflow: auto;
  padding: 24px;
  background: #0b0c14;
  color: #e9e9ed;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 50px);
  min-height: 568px;
  overflow: hidden;
  border: 1px solid #3f424d;
  border-radius: 40px;
  background: #161826;
}
.phone iframe {
  flex: 1;
  width: 100%;
  border: 0;
}
.not-running {
  margin: auto;
  color: #9397ab;
}
.status-bar {
  padding: 14px 32px 8px;
  font-weight: 600;
}
.home-bar {
  width: 134px;
  height: 5px;
  margin: 10px auto 8px;
  border-radius: 3px;
  background: #9397ab;
}

.home-screen {
  display: grid;
  flex: 1;
  place-items: center;
}
.home-screen button.widget {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
}

.controls {
  display: grid;
  gap: 12px;
  width: 340px;
}
.controls h1 {
  margin: 0;
  font-size: 20px;
  font-weight: 500;
}
.controls section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border: 1px solid #3f424d;
  border-radius: 10px;
  background: #232532;
}
.controls h2 {
  margin: 0;
  color: #9397ab;
  font-size: 11px;
  font-weight: 500;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.controls label {
  display: flex;
  gap: 12px;
  justify-content: space-between;
  align-items: center;
}
.controls p {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.controls small {
  display: block;
  color: #9397ab;
}
.controls input {
  accent-color: #9184d9;
}
.controls button,
.controls select {
  padding: 6px 10px;
  border: 1px solid #3f424d;
  border-radius: 8px;
  background: #161826;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* A multiline input grows from one line, as on a phone. */
textarea {
  field-sizing: content;
}
