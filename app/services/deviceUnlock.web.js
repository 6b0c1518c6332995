export default { isSupported: false }
