/* Unlike a phone, react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']:checked) {
  background-color: #ffffff !important;
}
