export default {
  phones: {
    intro: 'Do this once on each phone, on the plant Wi-Fi.',
    address: 'Address that phones use',
    addressHelp:
      "If phones cannot find the server's name, choose its network address.",
    codeOf: 'QR code of %{link}',
    trust: '1. Install the plant certificate',
    thenConnect: '2. Open Treadshift',
    connect: 'Open Treadshift',
    loopback:
      'This address works only on the server itself. Set TREADSHIFT_PUBLIC_URL to one that phones can reach, then restart the server.',
    noCertificate:
      'There is no plant certificate to install, as this server does not make its own.',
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
    installedApp: {
      title: 'In the installed app',
      help: 'On Sign-in, tap Plant server, then Scan the QR code.',
    },
    webApp: {
      title: 'With no installed app',
      help: "Scan this code with the phone's camera, then choose Add to Home Screen in the browser's menu.",
    },
  },
}
