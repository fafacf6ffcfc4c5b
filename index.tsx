import { registerRootComponent } from 'expo'
import { deviceServices } from '@/services/services'
import { App } from './App'

registerRootComponent(() => <App services={deviceServices} />)
