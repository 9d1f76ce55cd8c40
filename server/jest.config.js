module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }] },
  transformIgnorePatterns: ['node_modules/(?!(jose|lodash-es)/)'],
  restoreMocks: true,
};
