@font-face {
  font-family: Archivo-SemiBold;
  src: url('/fonts/Archivo-SemiBold.ttf');
}
@font-face {
  font-family: Archivo-Medium;
  src: url('/fonts/Archivo-Medium.ttf');
}
@font-face {
  font-family: Lato-Regular;
  src: url('/fonts/Lato-Regular.ttf');
}
@font-face {
  font-family: Lato-Bold;
  src: url('/fonts/Lato-Bold.ttf');
}
