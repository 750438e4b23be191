html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has neither scroll bars that take up room nor a browser's focus ring on inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor on a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
