export default {
  phones: {
    intro: 'Do this once on each phone, on the plant Wi-Fi.',
    address: 'Address that phones use',
    addressHelp:
      "If phones cannot find the server's name, choose its network address.",
    codeOf: 'QR code of %{link}',
    trust: '1. Install the plant certificate',
    connect: '2. Open Treadshift',
    noCertificate:
      'Nothing to install from here: this server does not use a certificate of its own making.',
    fetch:
      "Scan this code with the phone's camera. The browser warns once, as it does not know the certificate yet; go on to the download.",
    platforms: {
      android: {
        name: 'Android',
        steps: [
          'In Settings, search for “CA certificate” and open it.',
          'Choose Install anyway, then the downloaded file.',
        ],
      },
      ios: {
        name: 'iPhone',
        steps: [
          'In Settings, tap Profile Downloaded, then Install.',
          'In General, About, Certificate Trust Settings, turn the Treadshift certificate on.',
        ],
      },
    },
    fingerprint:
      'Check that the phone shows this SHA-256 fingerprint: %{fingerprint}',
    download: 'Download the certificate',
    installedApp:
      'In the installed app: on Sign-in, tap Plant server, then Scan the QR code.',
    webApp:
      "With no installed app: scan it with the phone's camera, then choose Add to Home Screen in the browser's menu.",
  },
}
