// Does `work` once the next frame is drawn. Gives a function that calls it off.
export function afterFrame(work) {
  let timer
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)))
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}
