// expo-print would print the app's own screen here, so the page gets a frame of its own.
export async function sharePdf(name, html) {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: name,
    style: 'position: fixed; width: 0; height: 0; visibility: hidden',
  })
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow.addEventListener('afterprint', () => frame.remove())
  frame.contentWindow.print()
}

export async function shareCsv(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }))
  const download = `${name}.csv`
  Object.assign(document.createElement('a'), { href, download }).click()
  setTimeout(() => URL.revokeObjectURL(href))
}
