@font-face {
  font-family: Barlow-Regular;
  src: url('@punnet/brand/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('@punnet/brand/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('@punnet/brand/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('@punnet/brand/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

/* Phones place glyphs without hinting. */
* {
  text-rendering: geometricPrecision;
}
