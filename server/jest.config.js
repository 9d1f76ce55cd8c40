module.exports = { displayName: 'server', testEnvironment: 'node' };
