function serverUrlOf(address, isDevelopment) {
  jest.resetModules();
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  jest.replaceProperty(process.env, 'EXPO_PUBLIC_SERVER_URL', address);
  return require('./server').serverUrl;
}

afterEach(() => jest.restoreAllMocks());

test.each(['', 'league.example', 'http://league.example', 'HTTP://127.0.0.1:3000', 'wss://league.example'])(
  'a release build refuses to start on "%s"',
  (address) => expect(() => serverUrlOf(address, false)).toThrow('EXPO_PUBLIC_SERVER_URL'),
);

test('a release build takes HTTPS, and a development build plain HTTP too', () => {
  expect(serverUrlOf('https://league.example/', false)).toBe('https://league.example');
  expect(serverUrlOf('http://192.168.1.20:3000', true)).toBe('http://192.168.1.20:3000');
});
