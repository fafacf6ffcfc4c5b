import { deviceBilling, type Billing } from './billing'
import { deviceClock, type Clock } from './clock'
import { deviceMail, type Mail } from './mail'
import { deviceRepository, type Repository } from './repository'
import { deviceSharing, type Sharing } from './sharing'
import { deviceSystem, type System } from './system'

/** Everything that an entry point hands to the app. */
export interface Services {
	billing: Billing
	clock: Clock
	mail: Mail
	repository: Repository
	sharing: Sharing
	system: System
}

export const deviceServices: Services = {
	billing: deviceBilling,
	clock: deviceClock,
	mail: deviceMail,
	repository: deviceRepository,
	sharing: deviceSharing,
	system: deviceSystem,
}
