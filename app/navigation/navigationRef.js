import { createNavigationContainerRef } from '@react-navigation/native'

export default createNavigationContainerRef()
