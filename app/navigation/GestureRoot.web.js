// A browser has its own gesture for going back, so the library stays out of the web bundle.
export { View as default } from 'react-native'
