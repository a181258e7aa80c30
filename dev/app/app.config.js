require('tsx/cjs');
const { default: app } = require('@floodlit/mobile/app.config.ts');

const inApp = (_key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../../apps/mobile/') : value;

module.exports = JSON.parse(
  JSON.stringify({ ...app, plugins: [...app.plugins, 'expo-notifications'] }, inApp),
);
