// It is drawn by public/index.html, so that it shows while the app is still on its way.
export const hideSplashScreen = () =>
  document.getElementById('splash')?.remove()
