const { getDefaultConfig } = require('expo/metro-config');

// Expo CLI 58 and Metro call Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

module.exports = getDefaultConfig(__dirname);
