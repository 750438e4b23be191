@font-face {
  font-family: Barlow;
  font-weight: 400;
  src: url('@punnet/brand/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 500;
  src: url('@punnet/brand/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url('@punnet/brand/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Barlow;
  font-weight: 700;
  src: url('@punnet/brand/fonts/Barlow-Bold.ttf');
}
