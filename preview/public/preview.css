/* PreviewSystemBars sets a custom property for each color token. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: var(--background);
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

body:has(> iframe) {
  display: grid;
  place-items: center;
  background: #e4e0d9;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  box-shadow: 0 8px 40px rgb(20 19 22 / 18%);
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: var(--text) !important;
}

#splash {
  position: fixed;
  inset: 0;
  background: Canvas;
}

dialog {
  box-sizing: border-box;
  width: min(320px, 100vw - 48px);
  padding: 24px 20px 20px;
  border: 0;
  border-radius: 28px;
  outline: none;
  background: var(--surface);
  color: var(--text);
  font:
    15px/21px Figtree_400Regular,
    system-ui;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog h2 {
  margin: 0 4px;
  font:
    18px/24px Figtree_700Bold,
    system-ui;
}

dialog p {
  margin: 8px 4px 0;
  color: var(--textMuted);
  white-space: pre-line;
}

dialog input {
  box-sizing: border-box;
  width: 100%;
  margin-top: 16px;
  padding: 12px 20px;
  border: 0;
  border-radius: 16px;
  background: var(--surfaceMuted);
  color: inherit;
  font:
    32px Figtree_600SemiBold,
    system-ui;
}

dialog form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

dialog button {
  flex: 1 1 0;
  min-width: fit-content;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 24px;
  background: var(--surfaceMuted);
  color: var(--text);
  font:
    16px Figtree_600SemiBold,
    system-ui;
  cursor: pointer;
}

dialog button:active {
  opacity: 0.7;
}

dialog button[value='confirm'] {
  background: var(--text);
  color: var(--textInverse);
}

dialog button.destructive {
  background: var(--danger);
}
