/* Gives react-native-web's switch the size and shape of a phone's. Its children are the track and the thumb. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.45;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

/* A phone detaches the tabs that are not selected. */
[inert] {
  visibility: hidden;
}
