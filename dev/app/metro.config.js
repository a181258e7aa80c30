module.exports = { ...require('@floodlit/mobile/metro.config'), projectRoot: __dirname };
