import AsyncStorage from '@react-native-async-storage/async-storage'

export interface Repository {
	readRecord: (key: string) => Promise<string | null>
	writeRecord: (key: string, json: string) => Promise<void>
}

export const deviceRepository: Repository = {
	readRecord: (key) => AsyncStorage.getItem(key),
	writeRecord: (key, json) => AsyncStorage.setItem(key, json),
}
