const { dirname } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const appConfig = require('../metro.config.js')

const config = getDefaultConfig(__dirname)
config.watchFolders = [dirname(__dirname)]
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions

module.exports = config
