import { deviceBilling } from './billing'

test.each(['purchasePro', 'restore'])('without a connected store, %s rejects as unavailable', (methodName) =>
	expect(deviceBilling[methodName]()).rejects.toMatchObject({ code: 'unavailable' }),
)
