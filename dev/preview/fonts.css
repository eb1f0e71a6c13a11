@font-face {
  font-family: 'Roboto-Regular';
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: 'Roboto-Medium';
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: 'Roboto-Bold';
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: 'RobotoMono-Medium';
  src: url('../../assets/fonts/RobotoMono-Medium.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: 'DejaVuSans';
  src: url('../../assets/fonts/DejaVuSans.ttf');
}
@font-face {
  font-family: 'DejaVuSans-Bold';
  src: url('../../assets/fonts/DejaVuSans-Bold.ttf');
}
